import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ProgressBar } from '../../../components/ProgressBar';
import { StateIllustration } from '../../../components/states/StateIllustration';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';

export function ImportProgress({ fileName, progress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { phase, fraction, processedCount, rowCount } = progress;
  const title = t(`imports.progress.${phase}`);
  const detail = rowCount
    ? t('imports.progress.count', {
        processedCount: formatNumber(processedCount),
        rowCount: formatNumber(rowCount),
      })
    : fileName;

  return (
    <ScrollContent>
      <View className="grow items-center justify-center gap-3 px-6 py-8">
        <StateIllustration icon="cloud-upload-outline" tone="accent" />
        <Text variant="title" role="heading" aria-live="polite" className="mt-3 text-center">
          {title}
        </Text>
        <View className="w-full max-w-[310px]">
          <ProgressBar progress={fraction} label={title} />
        </View>
        <Text color="muted" isTabular className="text-center">
          {detail}
        </Text>
      </View>
    </ScrollContent>
  );
}
