import { resolveApproverId } from '@parafa/domain/assignees';
import { canApprove } from '@parafa/domain/users';

import { commitClaim } from '../../claims/commitClaim.js';
import { findClaim, listClaimIdsAwaiting } from '../../claims/repository.js';
import { listActiveUsers } from '../repository.js';

/** A claim that the successor cannot decide, such as their own, is routed as a new one would be. */
export function transferClaims(context, { leaver, successor }) {
  const { database, orgId } = context;
  const activeUsers = listActiveUsers(database, orgId);

  for (const id of listClaimIdsAwaiting(database, leaver.id)) {
    const previous = findClaim(database, id);
    const canSuccessorDecide = canApprove(successor) && successor.id !== previous.userId;
    const approverId = canSuccessorDecide
      ? successor.id
      : resolveApproverId(previous.userId, activeUsers);
    commitClaim(context, { action: 'transfer', previous, claim: { ...previous, approverId } });
  }
}
