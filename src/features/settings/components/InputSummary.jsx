import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { describeInput } from '../descriptions/describeInput';
import { useDescription } from '../hooks/useDescription';

/** Selectable, because for input without a form this is the only copy. */
export function InputSummary({ changes }) {
  const { t } = useTranslation();
  const lines = useDescription(describeInput, changes);
  if (lines.length === 0) return null;

  return (
    <View className="gap-0.5 rounded-input bg-background px-3 py-2.5">
      <Text variant="smallStrong" color="muted">
        {t('settings.input.title')}
      </Text>
      <Text variant="small" selectable>
        {lines.join('\n')}
      </Text>
    </View>
  );
}
