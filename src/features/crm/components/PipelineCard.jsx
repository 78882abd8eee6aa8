import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { STAGE_CHART_COLORS } from '../../../entities/opportunities/opportunityAppearance';
import { useFormatters } from '../../../i18n/useFormatters';
import { useTheme } from '../../../theme/ThemeProvider';

/** Amounts in different currencies cannot be compared, so the bar shows those in `currency` alone. */
function StageBar({ stages, currency }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getFill = stage => ({ backgroundColor: colors[STAGE_CHART_COLORS[stage]] });
  const segments = stages
    .map(({ stage, totals }) => ({
      stage,
      amount: Number(totals.find(total => total.currency === currency)?.amount ?? 0),
    }))
    .filter(({ amount }) => amount > 0);

  return (
    <View aria-hidden className="mt-1.5 gap-2">
      <View className="flex-row gap-[3px]">
        {segments.map(({ stage, amount }) => (
          <View
            key={stage}
            className="h-2.5 min-w-2.5 rounded-full"
            style={{ flex: amount, ...getFill(stage) }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5">
        {segments.map(({ stage }) => (
          <View key={stage} className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={getFill(stage)} />
            <Text variant="caption" color="muted">
              {t(`crm.stage.${stage}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** `pipeline` comes from `selectPipeline`, and has at least one total. */
export function PipelineCard({ pipeline }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [mainTotal, ...otherTotals] = pipeline.totals;

  return (
    <Card className="gap-0.5">
      <Text variant="overline" color="muted">
        {t('crm.pipeline.title')}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <Text variant="display" isTabular className="shrink">
          {formatMoney(mainTotal.amount, mainTotal.currency)}
        </Text>
        {otherTotals.map(({ amount, currency }) => (
          <Text key={currency} variant="small" color="muted" isTabular>
            {t('crm.pipeline.otherTotal', { amount: formatMoney(amount, currency) })}
          </Text>
        ))}
      </View>
      <StageBar stages={pipeline.stages} currency={mainTotal.currency} />
    </Card>
  );
}
