import { SNAPSHOT_SOURCES } from './snapshotSources.js';
import { getLastChangeSequence, getSyncEpoch, listChanges } from '../../db/changeLog.js';
import { encodeCursor, parseCursor } from '../../db/cursors.js';
import { parsePage } from '../../db/pages.js';
import { findReadableRecord } from '../../records/readableRecords.js';
import { isOtherUsersNotification } from '../notifications/repository.js';

/**
 * What a sync cursor encodes.
 *
 * @typedef {object} SyncPosition
 * @property {number} sequence The last change log entry that the device has.
 * @property {number} sourceIndex The snapshot source being read, or SNAPSHOT_COMPLETE.
 * @property {string} sourceCursor
 * @property {number} sourceRecordCount How many records that source has given.
 */

const SNAPSHOT_COMPLETE = -1;
// Related records stay on their record's page, so a small batch bounds how far a page exceeds `limit`.
const RELATED_SOURCE_BATCH_SIZE = 10;

/** A cursor is valid only for the database, user and access rights that it was issued for. */
function getCursorScope({ database, user }) {
  return `${getSyncEpoch(database)}:${user.id}:${user.accessVersion}`;
}

function encodePosition(context, { sequence, sourceIndex, sourceCursor, sourceRecordCount }) {
  return encodeCursor([
    getCursorScope(context),
    sequence,
    sourceIndex,
    sourceCursor,
    sourceRecordCount,
  ]);
}

function decodePosition(context, cursor) {
  const values = cursor && parseCursor(cursor, ['string', 'number', 'number', 'string', 'number']);
  if (!values) return null;

  const [scope, sequence, sourceIndex, sourceCursor, sourceRecordCount] = values;
  const hasValidSource = sourceIndex === SNAPSHOT_COMPLETE || sourceIndex in SNAPSHOT_SOURCES;
  if (scope !== getCursorScope(context) || !hasValidSource) return null;

  const sourceCursorTypes = SNAPSHOT_SOURCES[sourceIndex]?.cursorTypes ?? ['number'];
  if (sourceCursor !== '' && !parseCursor(sourceCursor, sourceCursorTypes)) return null;
  return { sequence, sourceIndex, sourceCursor, sourceRecordCount };
}

function getSourceStart(sequence, sourceIndex) {
  return {
    sequence,
    sourceIndex: sourceIndex < SNAPSHOT_SOURCES.length ? sourceIndex : SNAPSHOT_COMPLETE,
    sourceCursor: '',
    sourceRecordCount: 0,
  };
}

function readSnapshotSource(context, position, limit) {
  const source = SNAPSHOT_SOURCES[position.sourceIndex];
  const remainingCount = (source.maxRecordCount ?? Infinity) - position.sourceRecordCount;
  const batchSize = source.listRelated ? Math.min(limit, RELATED_SOURCE_BATCH_SIZE) : limit;
  const pageJson = source.listRecords(context.database, context.user, {
    ...source.getFilter?.(context),
    cursor: position.sourceCursor,
    limit: Math.max(1, Math.min(batchSize, remainingCount)),
  });

  const { items, nextCursor } = parsePage(pageJson);
  const changes = items.flatMap(record => [
    { entity: source.entity, id: record.id, record },
    ...(source.listRelated?.(context, record) ?? []),
  ]);
  const isSourceFinished = nextCursor === null || items.length >= remainingCount;
  const nextPosition = isSourceFinished
    ? getSourceStart(position.sequence, position.sourceIndex + 1)
    : {
        ...position,
        sourceCursor: nextCursor,
        sourceRecordCount: position.sourceRecordCount + items.length,
      };
  return { changes, position: nextPosition };
}

function readSnapshotPage(context, startPosition, limit) {
  const changes = [];
  let position = startPosition;
  while (changes.length < limit && position.sourceIndex !== SNAPSHOT_COMPLETE) {
    const part = readSnapshotSource(context, position, limit - changes.length);
    changes.push(...part.changes);
    position = part.position;
  }
  // The change log follows the snapshot's last page, with what was written meanwhile.
  return { changes, position, hasMore: true };
}

function readChangeLogPage(context, position, limit) {
  const { database, orgId } = context;
  const entries = listChanges(database, { orgId, afterSequence: position.sequence, limit });
  // A notification never changes its recipient, so no other user's device needs its tombstone.
  const relevantEntries = entries.filter(
    ({ entity, id }) => entity !== 'notification' || !isOtherUsersNotification(context, id),
  );
  return {
    changes: relevantEntries.map(({ entity, id }) => ({
      entity,
      id,
      record: findReadableRecord(context, entity, id) ?? null,
    })),
    position: { ...position, sequence: entries.at(-1)?.sequence ?? position.sequence },
    hasMore: entries.length === limit,
  };
}

export function readSyncPage(context, { cursor, limit }) {
  const savedPosition = decodePosition(context, cursor);
  const position =
    savedPosition ?? getSourceStart(getLastChangeSequence(context.database, context.orgId), 0);
  const isSnapshot = position.sourceIndex !== SNAPSHOT_COMPLETE;
  const page = (isSnapshot ? readSnapshotPage : readChangeLogPage)(context, position, limit);

  return {
    isReset: savedPosition === null,
    isSnapshot,
    changes: page.changes,
    cursor: encodePosition(context, page.position),
    hasMore: page.hasMore,
  };
}
