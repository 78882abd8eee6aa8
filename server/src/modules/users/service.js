import { getChangedFields, hasFields, pickFields } from '@parafa/domain/records';
import {
  buildUser,
  canApprove,
  editUser,
  isAdmin,
  listAccessChangeUserIds,
  USER_FIELDS,
  validateUser,
} from '@parafa/domain/users';
import { collectErrors } from '@parafa/domain/validation';

import {
  findUser,
  findUserIdByEmail,
  incrementAccessVersion,
  insertUser,
  listActiveUsers,
  updateUserRow,
} from './repository.js';
import { replaceManagerReader } from '../../access/readers.js';
import { insertAuditEvent } from '../../db/auditLog.js';
import { assertValid, ProblemError } from '../../http/errors.js';
import { logWrite } from '../../records/logWrite.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';
import { issueActivationUrl } from '../auth/activation.js';
import { rerouteClaims } from '../claims/rerouteClaims.js';
import { rerouteApprovals } from '../workflow/rerouteApprovals.js';

function assertValidUser({ database, orgId }, user, activeUsers) {
  const emailOwnerId = findUserIdByEmail(database, { orgId, email: user.email });
  assertValid([
    ...validateUser(user, activeUsers),
    ...collectErrors({ email: emailOwnerId && emailOwnerId !== user.id && 'email_in_use' }),
  ]);
}

export function createUser(context, input) {
  assertIdUnused(context, 'user', input.id);
  const user = buildUser(input, context);
  // A new user has no reports, so only the manager matters. Listing everyone makes imports quadratic.
  const manager = findUser(context.database, user.managerId);
  assertValidUser(
    context,
    user,
    manager?.active && manager.orgId === context.orgId ? [manager] : [],
  );

  insertUser(context.database, { ...user, orgId: context.orgId });
  logWrite(context, {
    entity: 'user',
    id: user.id,
    action: 'create',
    fields: pickFields(user, USER_FIELDS),
  });
  if (isAdmin(user)) rerouteClaims(context, user.id);
}

export function assertUserActive({ id, active }) {
  if (!active) throw new ProblemError('user_inactive', `user ${id} has active=false`);
}

/** Saves `user`, updates who reads their records, and logs the fields that differ from `previous`. */
export function commitUser(context, { action, previous, user, details }) {
  const { database } = context;
  const fields = getChangedFields(previous, user, [...USER_FIELDS, 'active']);
  if (!hasFields(fields)) return;

  updateUserRow(database, user);
  if ('managerId' in fields) {
    replaceManagerReader(database, {
      userId: user.id,
      previousManagerId: previous.managerId,
      managerId: user.managerId,
    });
  }
  for (const userId of listAccessChangeUserIds(previous, user)) {
    incrementAccessVersion(database, userId);
  }
  logWrite(context, { entity: 'user', id: user.id, action, fields: { ...fields, ...details } });
}

export function updateUser(context, id, input) {
  const previous = getReadableRecord(context, 'user', id);
  assertNoConflict(context, 'user', id, input.baseUpdatedAt);
  const user = editUser(previous, input);
  assertValidUser(context, user, listActiveUsers(context.database, context.orgId));
  commitUser(context, { action: 'update', previous, user });
  rerouteClaims(context, id);
  if (canApprove(previous) && !canApprove(user)) rerouteApprovals(context, id);
}

export function createActivationLink(context, id, publicUrl) {
  const { database, orgId, userId, deviceId, now } = context;
  const user = getReadableRecord(context, 'user', id);
  assertUserActive(user);

  // The link gives access to the account, so it is audited although the record does not change.
  insertAuditEvent(database, {
    orgId,
    entity: 'user',
    id,
    action: 'create_activation_link',
    fields: {},
    userId,
    deviceId,
    occurredAt: now,
    updatedAt: user.updatedAt,
  });
  return { url: issueActivationUrl({ database, now: new Date(now), publicUrl }, id) };
}
