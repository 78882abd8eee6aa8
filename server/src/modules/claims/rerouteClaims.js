import { resolveApproverId } from '@parafa/domain/assignees';
import { canApprove, isAdmin } from '@parafa/domain/users';

import { commitClaim } from './commitClaim.js';
import { findClaim, listClaimIdsAwaiting, listClaimIdsDelegatedBy } from './repository.js';
import { listActiveUsers } from '../users/repository.js';

/**
 * After a change to user `changedUserId`, routes again each submitted claim that its approver may no
 * longer decide: the approver became an employee, or is the claimant and no longer the only choice.
 * That includes the claims that would return to the approver after an absence.
 */
export function rerouteClaims(context, changedUserId) {
  const { database, orgId } = context;
  const activeUsers = listActiveUsers(database, orgId);

  for (const approver of activeUsers.filter(user => isAdmin(user) || user.id === changedUserId)) {
    const claimIds = [
      ...listClaimIdsAwaiting(database, approver.id),
      ...listClaimIdsDelegatedBy(database, { orgId, absentUserId: approver.id }),
    ];
    for (const id of claimIds) {
      const previous = findClaim(database, id);
      if (canApprove(approver) && previous.userId !== approver.id) continue;
      const approverId = resolveApproverId(previous.userId, activeUsers);
      if (approverId === approver.id) continue;
      const absentUserId = previous.absentUserId === approver.id ? null : previous.absentUserId;
      const claim = { ...previous, approverId, absentUserId };
      commitClaim(context, { action: 'transfer', previous, claim });
    }
  }
}
