import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../components/list/DetailRow';
import { useFormatters } from '../../i18n/useFormatters';

/** Says whether `user` is out of office, and opens the form that changes it. */
export function AbsenceRow({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();

  function describeAbsence({ isActive, startDate, endDate }) {
    return isActive
      ? t('absences.status.until', { date: formatShortDate(endDate) })
      : t('absences.status.from', { date: formatShortDate(startDate) });
  }

  return (
    <DetailRow
      icon="airplane-outline"
      label={t('absences.title')}
      value={user.absence ? describeAbsence(user.absence) : t('absences.status.off')}
      onPress={() => navigation.navigate('AbsenceForm', { id: user.id })}
    />
  );
}
