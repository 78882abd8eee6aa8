import { useSelector } from 'react-redux';

import { selectPendingTargetIds } from './processSelectors';

/** Whether `target` has a queued change, or one of its processes has. */
export function useIsTargetPending(target) {
  const hasPendingProcess = useSelector(state => selectPendingTargetIds(state).has(target.id));
  return Boolean(target.isPending) || hasPendingProcess;
}
