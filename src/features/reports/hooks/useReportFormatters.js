import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/useFormatters';
import { formatDuration } from '../formatDuration';

/** The app's formatters, with those that only reports need. */
export function useReportFormatters() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatNumber } = formatters;

  function formatShare(share) {
    if (share > 0 && share < 0.01) return '<1%';
    return `${formatNumber(share * 100, { maxFractionDigits: 0 })}%`;
  }

  return {
    ...formatters,
    formatShare,
    formatDuration: seconds => formatDuration(t, seconds),
  };
}
