import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from './Field';
import { Chip, ChipRow } from '../Chip';

export function ChoiceField({ control, name, label, hint, options, isDisabled = false }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <View role="radiogroup" aria-label={label}>
        <ChipRow isWrapping>
          {options.map(option => {
            const isSelected = option.value === field.value;
            return (
              <Chip
                key={option.value}
                role="radio"
                label={option.label}
                icon={isSelected ? 'checkmark' : option.icon}
                isSelected={isSelected}
                isDisabled={isDisabled}
                onPress={() => field.onChange(option.value)}
              />
            );
          })}
        </ChipRow>
      </View>
    </Field>
  );
}
