import { useCallback } from 'react';

import { PROCESS_LIST } from './processList';
import { useRecordList } from '../records/useRecordList';

/** The target's processes, newest first: from the cache at once, then from the server. */
export function useTargetProcesses(targetType, targetId) {
  const filter = useCallback(
    process => process.targetType === targetType && process.targetId === targetId,
    [targetType, targetId],
  );
  const { records } = useRecordList(PROCESS_LIST, { filter, params: { targetType, targetId } });
  return {
    processes: records,
    runningProcess: records.find(process => process.status === 'running'),
  };
}
