import { getEventSearchValues, listEventParticipantIds } from '@parafa/domain/events';

import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';
import { hasRange, normalizeRange } from '../../records/periodInput.js';

const EVENT_JSON = `json_object(
  'id', id, 'orgId', org_id, 'title', title, 'start', start_at, 'end', end_at,
  'attendeeIds', json(attendee_ids), 'resourceId', resource_id, 'ownerId', owner_id,
  'createdAt', created_at, 'updatedAt', updated_at)`;

const EVENT_LIST = {
  entity: 'event',
  recordSql: EVENT_JSON,
  filters: {
    from: {
      sql: `events.sequence IN (
        SELECT sequence FROM events WHERE org_id = @orgId AND end_at > @from AND start_at < @to)`,
      isSelective: true,
    },
    to: { sql: 'events.start_at < @to' },
  },
};

/** One user's calendar, read through their own index entries. */
const PARTICIPANT_EVENT_LIST = {
  ...EVENT_LIST,
  filters: {
    participantId: {
      sql: `events.sequence IN (
        SELECT event_sequence FROM event_participants
        WHERE user_id = @participantId AND end_at > @from AND start_at < @to)`,
      isSelective: true,
    },
    from: { sql: 'events.end_at > @from' },
    to: EVENT_LIST.filters.to,
  },
};

export function findEvent(database, id) {
  return database.getJson(`SELECT ${EVENT_JSON} FROM events WHERE id = @id`, { id });
}

export function listEvents(database, user, query) {
  if (query.participantId !== undefined) {
    return listNewestFirst(database, user, PARTICIPANT_EVENT_LIST, normalizeRange(query));
  }
  return listNewestFirst(
    database,
    user,
    EVENT_LIST,
    hasRange(query) ? normalizeRange(query) : query,
  );
}

function replaceParticipants(database, event, sequence) {
  database.execute('DELETE FROM event_participants WHERE event_sequence = @sequence', { sequence });
  for (const userId of listEventParticipantIds(event)) {
    database.execute(
      `INSERT INTO event_participants (user_id, end_at, start_at, event_sequence)
       VALUES (@userId, @end, @start, @sequence)`,
      { userId, start: event.start, end: event.end, sequence },
    );
  }
}

export function saveEvent(database, event) {
  const sequence = database.getValue(
    `INSERT INTO events (id, org_id, title, start_at, end_at, attendee_ids, resource_id, owner_id, created_at)
     VALUES (@id, @orgId, @title, @start, @end, @attendeeIds, @resourceId, @ownerId, @createdAt)
     ON CONFLICT (id) DO UPDATE SET title = @title, start_at = @start, end_at = @end,
       attendee_ids = @attendeeIds, resource_id = @resourceId, owner_id = @ownerId
     RETURNING sequence`,
    { ...event, attendeeIds: JSON.stringify(event.attendeeIds) },
  );
  replaceParticipants(database, event, sequence);
  updateSearchIndex(database, { entity: 'event', id: event.id }, getEventSearchValues(event));
}

export function deleteEventRow(database, id) {
  removeFromSearchIndex(database, { entity: 'event', id });
  database.execute('DELETE FROM events WHERE id = @id', { id });
}
