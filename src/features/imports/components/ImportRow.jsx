import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { joinParts } from '../../../components/joinParts';
import { Text } from '../../../components/Text';
import { getFieldLabel } from '../columnLabels';
import { getRowStatus } from '../importRows';

const APPEARANCES = {
  accepted: { icon: 'checkmark', tone: 'success' },
  duplicate: { icon: 'copy-outline', tone: 'warning' },
  invalid: { icon: 'alert', tone: 'danger' },
};

export function ImportRow({ kind, importRow }) {
  const { t, i18n } = useTranslation();
  const { row, values, errors } = importRow;
  const { name, displayName, ...otherValues } = values;
  const { icon, tone } = APPEARANCES[getRowStatus(importRow)];
  const rowLabel = t('imports.rows.number', { row });
  const title = name ?? displayName;
  const details = [...(title ? [rowLabel] : []), ...Object.values(otherValues)];

  function describeError({ field, code }) {
    const example = field && t(`imports.kinds.${kind}.examples.${field}`);
    const message = t(
      [`imports.rowErrors.${code}`, `errors.field.${code}`, 'errors.field.invalid'],
      { example },
    );
    return field ? `${getFieldLabel(i18n.language, kind, field)}: ${message}` : message;
  }

  return (
    <View accessible className="flex-row gap-3 px-3.5 py-3">
      <IconTile icon={icon} tone={tone} size={30} isRound />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title ?? rowLabel}
        </Text>
        {details.length > 0 && (
          <Text variant="small" color="muted" numberOfLines={3}>
            {joinParts(details)}
          </Text>
        )}
        {errors.map(error => (
          <Text key={`${error.field} ${error.code}`} variant="small" color={tone}>
            {describeError(error)}
          </Text>
        ))}
      </View>
    </View>
  );
}
