import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/HeroCard';
import { useFormatters } from '../../i18n/useFormatters';

export function PeriodHero({ title, period }) {
  const { t } = useTranslation();
  const { formatWeekday, formatDate, formatRelativeDateTime } = useFormatters();
  const columns = ['start', 'end'].map(name => ({
    label: t(`calendar.${name}`),
    value: formatRelativeDateTime(period[name], { isSentenceStart: true }),
  }));
  const overline = `${formatWeekday(period.start, { isLong: true })}, ${formatDate(period.start)}`;

  return <HeroCard overline={overline} title={title} columns={columns} />;
}
