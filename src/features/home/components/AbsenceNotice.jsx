import { isAbsent } from '@parafa/domain/absences';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

/** Explains why nothing waits for a user who is out of office. */
export function AbsenceNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const getUserName = useUserNames();
  const user = useCurrentUser();
  if (!isAbsent(user)) return null;

  return (
    <Notice
      icon="airplane-outline"
      title={t('home.absence.title', { date: formatShortDate(user.absence.endDate) })}
      message={t('home.absence.message', { name: getUserName(user.absence.substituteId) })}
      action={{
        label: t('home.absence.action'),
        onPress: () => navigation.navigate('AbsenceForm', { id: user.id }),
      }}
    />
  );
}
