import { useController } from 'react-hook-form';
import { Switch, View } from 'react-native';

import { Field } from './Field';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';

export function SwitchField({ control, name, label, hint }) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error}>
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="flex-1 gap-px">
          <Text variant="bodyStrong">{label}</Text>
          {Boolean(hint) && (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          )}
        </View>
        <Switch
          aria-label={label}
          value={Boolean(field.value)}
          onValueChange={field.onChange}
          hitSlop={10}
          trackColor={{ false: colors.muted, true: colors.accent }}
          thumbColor={colors.paper}
        />
      </View>
    </Field>
  );
}
