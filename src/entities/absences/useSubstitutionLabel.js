import { useTranslation } from 'react-i18next';

import { useUserNames } from '../users/useUserNames';

/** Returns a function that adds "for <absent user>" to a text, if there is such a user. */
export function useSubstitutionLabel() {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  return (text, absentUserId) =>
    absentUserId ? t('absences.for', { text, name: getUserName(absentUserId) }) : text;
}
