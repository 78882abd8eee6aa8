import { UNBOUNDED_PERIOD } from '@parafa/domain/periods';

import { toUtcTimestamp } from './writeGuards.js';

/** Converts a request body's optional `start` and `end` to the stored form. */
export function normalizePeriod(input) {
  return {
    ...input,
    start: input.start && toUtcTimestamp(input.start, 'start'),
    end: input.end && toUtcTimestamp(input.end, 'end'),
  };
}

export function hasRange(query) {
  return query.from !== undefined || query.to !== undefined;
}

/** Converts a list query's `from` and `to` to the stored form. A missing one sets no bound. */
export function normalizeRange(query) {
  return {
    ...query,
    from: toUtcTimestamp(query.from ?? UNBOUNDED_PERIOD.start, 'from'),
    to: toUtcTimestamp(query.to ?? UNBOUNDED_PERIOD.end, 'to'),
  };
}
