import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';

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
