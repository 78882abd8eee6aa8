import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** Splits by the time of creation. A week starts on Monday in the phone's time zone. */
export function splitByWeek(documents, now) {
  const weekStart = startOfISOWeek(now).toISOString();
  return {
    thisWeek: documents.filter(document => document.createdAt >= weekStart),
    earlier: documents.filter(document => document.createdAt < weekStart),
  };
}
