import { resolveAssigneeId } from '@parafa/domain/assignees';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectActiveUsers } from '../../../entities/users/selectActiveUsers';
import { useUserNames } from '../../../entities/users/useUserNames';

const UNKNOWN_STARTER = { startedBy: null, requesterId: null };

/** Returns a function that says who a step would go to today. */
export function useAssigneeLabel() {
  const { t } = useTranslation();
  const activeUsers = useSelector(selectActiveUsers);
  const getUserName = useUserNames();

  return function getAssigneeLabel(step) {
    const name = getUserName(resolveAssigneeId(step, UNKNOWN_STARTER, activeUsers));
    return step.assigneeRole === 'approver' ? t('templates.step.managerOrElse', { name }) : name;
  };
}
