import { isAbsent } from '@parafa/domain/absences';

import { joinParts } from '../../components/joinParts';

/** Such as "Approver · Away until 15 Jan". */
export function describeUser(t, formatters, user) {
  return joinParts([
    t(`users.role.${user.role}`),
    isAbsent(user) &&
      t('absences.status.awayUntil', { date: formatters.formatShortDate(user.absence.endDate) }),
  ]);
}
