import { useSelector } from 'react-redux';

import { selectCacheStatus } from '../../../entities/records/selectCacheStatus';
import { useNow } from '../../../entities/records/useNow';
import { useSync } from '../../../session/SessionContext';
import { selectTeamMembers } from '../selectTeamMembers';

const NO_MEMBERS = [];

/** `list` is for `ListPlaceholder`. Counts from a partial cache would be wrong, so `members` is empty until it is complete. */
export function useTeamMembers() {
  const sync = useSync();
  const now = useNow();
  const status = useSelector(selectCacheStatus);
  const members = useSelector(state =>
    status === 'ready' ? selectTeamMembers(state, now) : NO_MEMBERS,
  );
  return { members, now, list: { status, refresh: sync.syncNow } };
}
