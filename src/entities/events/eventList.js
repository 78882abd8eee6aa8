import { listEventParticipantIds } from '@parafa/domain/events';
import { compareByStart, isOverlapping } from '@parafa/domain/periods';
import { useCallback } from 'react';

import { useRecordList } from '../records/useRecordList';
import { useCurrentUser } from '../users/useCurrentUser';

const EVENT_LIST = { entity: 'event', compare: compareByStart, isLoadedInFull: true };

/** An admin may read every event, but their calendar holds only their own. */
export function isInCalendar(event, userId, period) {
  return isOverlapping(event, period) && listEventParticipantIds(event).includes(userId);
}

/** The user's events in a period. Upcoming ones are all in the cache, and the server adds older ones. */
export function useMyEvents({ start, end }, { isCacheOnly = false } = {}) {
  const { id } = useCurrentUser();
  const filter = useCallback(event => isInCalendar(event, id, { start, end }), [id, start, end]);
  const params = { participantId: id, from: start, to: end };
  return useRecordList(EVENT_LIST, { filter, params: isCacheOnly ? null : params });
}
