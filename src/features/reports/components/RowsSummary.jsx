import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../../components/HeroCard';
import { useReportFormatters } from '../hooks/useReportFormatters';

/** The figure that the listed rows make up, from their first `page`. */
export function RowsSummary({ reportKey, page: { summary, period, currency, state } }) {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration, formatMoney, formatNumber } = useReportFormatters();
  const figure = currency
    ? { overline: t('reports.rows.total'), amount: formatMoney(summary.amount, currency) }
    : {
        overline: t(`reports.workflow.average.${state}`),
        amount: formatDuration(summary.averageSeconds),
      };

  return (
    <HeroCard
      {...figure}
      columns={[
        { label: t('periods.title'), value: formatDateRange(period) },
        { label: t(`reports.${reportKey}.rowLabel`), value: formatNumber(summary.count) },
      ]}
    />
  );
}
