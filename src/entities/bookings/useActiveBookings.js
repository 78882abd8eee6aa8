import { MAX_PAGE_SIZE } from '@parafa/domain/limits';
import { compareByStart } from '@parafa/domain/periods';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { listActiveBookings } from './listActiveBookings';
import { getDayPeriod } from '../../components/calendar/days';
import { selectRecords } from '../../sync/overlay';
import { useRecordList } from '../records/useRecordList';

const BOOKING_LIST = { entity: 'booking', compare: compareByStart };

function getDayParams(resourceId, day) {
  const { start, end } = getDayPeriod(day);
  return { resourceId, from: start, to: end, status: 'active', limit: MAX_PAGE_SIZE };
}

/** Every upcoming booking is in the cache. With a `resourceId`, that resource's `day` is also loaded from the server. */
export function useActiveBookings({ resourceId, day } = {}) {
  const params = resourceId ? getDayParams(resourceId, day) : null;
  const { records: bookings } = useRecordList(BOOKING_LIST, { params });
  const events = useSelector(state => selectRecords(state, 'event'));
  const pendingChanges = useSelector(state => state.queue.pendingChanges);

  return useMemo(
    () => listActiveBookings({ bookings, events, pendingChanges }),
    [bookings, events, pendingChanges],
  );
}
