import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

function FieldError({ error }) {
  const { t } = useTranslation();
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="small" color="danger" className="flex-1">
        {t(`errors.field.${error.type}`)}
      </Text>
    </View>
  );
}

/** `error` is react-hook-form's field error. It replaces `hint`. */
export function Field({ label, hint, error, children }) {
  return (
    <View className="gap-1.5">
      {Boolean(label) && <Text variant="smallStrong">{label}</Text>}
      {children}
      {error && <FieldError error={error} />}
      {!error && Boolean(hint) && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
