import { compareByStart } from '@parafa/domain/periods';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { listActiveBookings } from './listActiveBookings';
import { getWeekPeriod } from '../../components/calendar/days';
import { selectRecords } from '../../sync/overlay';
import { useRecordList } from '../records/useRecordList';

const BOOKING_LIST = { entity: 'booking', compare: compareByStart, isLoadedInFull: true };

function getWeekParams(resourceId, day) {
  const { start, end } = getWeekPeriod(day);
  return { resourceId, from: start, to: end, status: 'active' };
}

/** Every upcoming booking is in the cache. With a `resourceId`, that resource's week of `day` is also loaded from the server. */
export function useActiveBookings({ resourceId, day } = {}) {
  const params = resourceId ? getWeekParams(resourceId, day) : null;
  const { records: bookings } = useRecordList(BOOKING_LIST, { params });
  const events = useSelector(state => selectRecords(state, 'event'));
  const pendingChanges = useSelector(state => state.queue.pendingChanges);

  return useMemo(
    () => listActiveBookings({ bookings, events, pendingChanges }),
    [bookings, events, pendingChanges],
  );
}
