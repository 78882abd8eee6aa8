import { resolveAssigneeId } from '@parafa/domain/assignees';
import { useSelector } from 'react-redux';

import { selectActiveUsers } from '../../../entities/users/selectActiveUsers';
import { useUserNames } from '../../../entities/users/useUserNames';

const UNKNOWN_STARTER = { startedBy: null, requesterId: null };

/** The name of the user whom `step` would go to now. For a manager's step, that of the fallback. */
export function useAssigneeName(step) {
  const activeUsers = useSelector(selectActiveUsers);
  const getUserName = useUserNames();
  return getUserName(resolveAssigneeId(step, UNKNOWN_STARTER, activeUsers));
}
