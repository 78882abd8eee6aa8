import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';

function FieldChange({ label, oldText, newText }) {
  const { t } = useTranslation();
  // A screen reader announces neither the strikethrough nor the arrow.
  const accessibilityLabel = t('history.changedFrom', {
    label,
    oldValue: oldText,
    newValue: newText,
  });

  return (
    <Text
      variant="small"
      color="muted"
      aria-label={oldText ? accessibilityLabel : undefined}
      selectable
    >
      {`${label}: `}
      {oldText !== null && (
        <>
          <Text variant="small" color="muted" className="line-through">
            {oldText}
          </Text>
          {' → '}
        </>
      )}
      <Text variant="small">{newText}</Text>
    </Text>
  );
}

/** `changes` comes from `describeFieldChanges`. */
export function FieldChanges({ changes }) {
  if (changes.length === 0) return null;
  return (
    <View className="mt-1.5 gap-0.5 rounded-input bg-background px-3 py-2">
      {changes.map(change => (
        <FieldChange key={change.label} {...change} />
      ))}
    </View>
  );
}
