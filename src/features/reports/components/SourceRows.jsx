import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { joinParts } from '../../../components/joinParts';
import { RowFrame } from '../../../components/list/RowFrame';
import { TitleWithValue } from '../../../components/list/TitleWithValue';
import { Text } from '../../../components/Text';
import { STAGE_TONES } from '../../../entities/opportunities/opportunityAppearance';
import { getRecordRoute } from '../../../entities/records/recordRoutes';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useReportFormatters } from '../hooks/useReportFormatters';

/*
 * The rows behind a figure. Each takes its `row`, and the first `page` for what all rows share.
 */

function SourceRow({ entity, id, title, value, valueColor, subtitle, detail, badge }) {
  const navigation = useNavigation();
  return (
    <RowFrame onPress={() => navigation.navigate(...getRecordRoute(entity, id))}>
      <View className="flex-1 gap-px">
        <TitleWithValue title={title} value={value} valueColor={valueColor} />
        <Text variant="small" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="small" color="muted" className="shrink">
            {detail}
          </Text>
          {badge}
        </View>
      </View>
    </RowFrame>
  );
}

export function SpendingLineRow({ row, page }) {
  const { formatMoney, formatShortDate } = useReportFormatters();
  const getUserName = useUserNames();
  return (
    <SourceRow
      entity="expense_claim"
      id={row.claimId}
      title={row.description ?? row.categoryName}
      subtitle={row.claimTitle}
      detail={joinParts([formatShortDate(row.date), getUserName(row.userId)])}
      value={formatMoney(row.amount, page.currency)}
    />
  );
}

export function PipelineOpportunityRow({ row, page }) {
  const { t } = useTranslation();
  const { formatMoney } = useReportFormatters();
  const getUserName = useUserNames();
  return (
    <SourceRow
      entity="opportunity"
      id={row.id}
      title={row.title}
      subtitle={row.companyName}
      detail={getUserName(row.ownerId)}
      badge={<Badge label={t(`crm.stage.${row.stage}`)} tone={STAGE_TONES[row.stage]} />}
      value={formatMoney(row.amount, page.currency)}
    />
  );
}

export function WorkflowStepRow({ row, page }) {
  const { t } = useTranslation();
  const { formatDuration, formatShortDate } = useReportFormatters();
  const getUserName = useUserNames();
  const date = t(`reports.workflow.date.${page.state}`, { date: formatShortDate(row.at) });
  return (
    <SourceRow
      entity="process"
      id={row.processId}
      title={row.processTitle}
      subtitle={row.name}
      detail={joinParts([getUserName(row.assigneeId), date])}
      value={formatDuration(row.seconds)}
      valueColor={page.state === 'overdue' ? 'danger' : 'text'}
    />
  );
}
