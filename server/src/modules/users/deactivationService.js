import { validateDeactivation } from '@parafa/domain/successors';
import { checkManager, isLastAdmin } from '@parafa/domain/users';

import { findUser, listActiveUsers } from './repository.js';
import { assertUserActive, commitUser } from './service.js';
import { TRANSFERS } from './transfers/index.js';
import { assertValid, ProblemError } from '../../http/errors.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertNoConflict } from '../../records/writeGuards.js';
import { revokeUserTokens } from '../auth/tokens.js';
import { rerouteClaims } from '../claims/rerouteClaims.js';

export function deactivateUser(context, id, { successorId, baseUpdatedAt }) {
  const { database, orgId } = context;
  const leaver = getReadableRecord(context, 'user', id);
  assertNoConflict(context, 'user', id, baseUpdatedAt);
  assertUserActive(leaver);
  const activeUsers = listActiveUsers(database, orgId);
  if (isLastAdmin(leaver, activeUsers)) {
    throw new ProblemError('last_admin', `user ${id} is the only active admin`);
  }
  assertValid(validateDeactivation(leaver, { successorId }, activeUsers));

  commitUser(context, {
    action: 'deactivate',
    previous: leaver,
    user: { ...leaver, active: false },
    details: { successorId },
  });
  revokeUserTokens(database, id);
  const transfer = { leaver, successor: findUser(database, successorId) };
  for (const transferRecords of TRANSFERS) transferRecords(context, transfer);
}

/** Transferred records stay with the successor. A manager who is no longer valid is removed. */
export function reactivateUser(context, id, { baseUpdatedAt }) {
  const previous = getReadableRecord(context, 'user', id);
  assertNoConflict(context, 'user', id, baseUpdatedAt);

  const managerError = checkManager(previous, listActiveUsers(context.database, context.orgId));
  const user = { ...previous, active: true, managerId: managerError ? null : previous.managerId };
  commitUser(context, { action: 'reactivate', previous, user });
  rerouteClaims(context, id);
}
