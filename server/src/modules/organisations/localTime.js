import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { findOrganisation } from './repository.js';

function getLocalNow({ database, orgId, now }) {
  return new TZDate(now, findOrganisation(database, orgId).timeZone);
}

export function getLocalYear(context) {
  return getLocalNow(context).getFullYear();
}

/** The same wall-clock time `dayCount` calendar days from now, in the organisation's time zone. */
export function addLocalDays(context, dayCount) {
  return new Date(addDays(getLocalNow(context), dayCount).getTime()).toISOString();
}

/** Today's `YYYY-MM-DD` in the organisation's time zone. */
export function getLocalDate(context) {
  return format(getLocalNow(context), 'yyyy-MM-dd');
}

/** The timestamps at which the local day `from` starts, and the local day `to` ends. */
export function getLocalBounds({ database, orgId }, { from, to }) {
  const { timeZone } = findOrganisation(database, orgId);
  function getDayStart(date, dayOffset) {
    const [year, month, day] = date.split('-').map(Number);
    return new Date(new TZDate(year, month - 1, day + dayOffset, timeZone).getTime()).toISOString();
  }
  return { start: getDayStart(from, 0), end: getDayStart(to, 1) };
}
