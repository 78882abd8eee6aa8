import { findConflictingEvent } from '../db/auditLog.js';
import { isIdUsed } from '../db/changeLog.js';
import { ProblemError, ValidationError } from '../http/errors.js';

export function assertIdUnused({ database }, entity, id) {
  if (isIdUsed(database, { entity, id })) {
    throw new ProblemError('id_in_use', `${entity} id=${id} is already in use`);
  }
}

/** Converts an RFC 3339 timestamp with any offset to the stored form. */
export function toUtcTimestamp(timestamp, field) {
  const date = new Date(timestamp);
  // A leap second parses as NaN, and an offset can move a time out of the four-digit years.
  const year = date.getUTCFullYear();
  if (!(year >= 0 && year <= 9999)) throw new ValidationError([{ field, code: 'invalid' }]);
  return date.toISOString();
}

/** Throws when another user or device wrote the record after `baseUpdatedAt`, if one is given. */
export function assertNoConflict({ database, userId, deviceId }, entity, id, baseUpdatedAt) {
  if (baseUpdatedAt === undefined) return;

  const event = findConflictingEvent(database, {
    entity,
    id,
    baseUpdatedAt: toUtcTimestamp(baseUpdatedAt, 'baseUpdatedAt'),
    userId,
    deviceId,
  });
  if (event) {
    throw new ProblemError(
      'conflict',
      `${entity} ${id} changed after baseUpdatedAt=${baseUpdatedAt}`,
      {
        changedBy: event.userId,
      },
    );
  }
}

/** @param {string | null | false} code A 409 code, or a falsy value when the state allows the write. */
export function assertState(code, entity, record) {
  if (code) throw new ProblemError(code, `${entity} ${record.id} has status=${record.status}`);
}
