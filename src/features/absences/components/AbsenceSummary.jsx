import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../../components/HeroCard';
import { Notice } from '../../../components/Notice';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

/** The user's saved absence, or what setting one does. */
export function AbsenceSummary({ user }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const getUserName = useUserNames();
  const { displayName: name, absence } = user;

  if (!absence) {
    return (
      <Notice tone="info" icon="airplane-outline" title={name} message={t('absences.intro')} />
    );
  }
  return (
    <HeroCard
      overline={t(absence.isActive ? 'absences.status.active' : 'absences.status.planned')}
      title={name}
      columns={[
        { label: t('absences.field.substitute'), value: getUserName(absence.substituteId) },
        {
          label: t('absences.dates'),
          value: formatDateRange(
            { from: absence.startDate, to: absence.endDate },
            { isShort: true },
          ),
        },
      ]}
    />
  );
}
