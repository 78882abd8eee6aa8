import { buildHistory } from './buildHistory.js';
import { listAuditEvents } from './repository.js';
import { decodeCursor, encodeCursor } from '../../db/cursors.js';
import { getReadableRecord } from '../../records/readableRecords.js';

/** Newest first. The log holds only new values, so each page replays the record's events for the old ones. */
export function listHistory(context, { entity, id }, { limit, cursor }) {
  const record = getReadableRecord(context, entity, id);
  const [beforeIndex] = cursor ? decodeCursor(cursor, ['number']) : [Number.MAX_SAFE_INTEGER];
  const events = listAuditEvents(context.database, context.user, { entity, id });

  // An entry's id is its index for this reader, so that no gap reveals a hidden event.
  const entries = buildHistory(events, { readerId: context.userId, claimantId: record.userId })
    .map((entry, index) => ({ id: index, ...entry }))
    .filter(entry => entry.id < beforeIndex)
    .reverse();
  return {
    items: entries.slice(0, limit),
    nextCursor: entries.length > limit ? encodeCursor([entries[limit - 1].id]) : null,
  };
}
