import { canPayClaim, isClaimAwaitingUser } from '@parafa/domain/claimFlow';
import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from '../../sync/overlay';
import { selectRunningProcessByTargetId } from '../processes/processSelectors';
import { compareNewestFirst, compareStrings } from '../records/recordKeys';
import { selectActiveUsers } from '../users/selectActiveUsers';
import { selectCurrentUser } from '../users/useCurrentUser';

export function selectClaims(state) {
  return selectRecords(state, 'expense_claim');
}

/** The signed-in user's claims, newest first. */
export const selectOwnClaims = createSelector(
  [selectClaims, state => state.userId],
  (claims, userId) => claims.filter(claim => claim.userId === userId).sort(compareNewestFirst),
);

export const selectDraftClaims = createSelector([selectOwnClaims], claims =>
  claims.filter(claim => claim.status === 'draft'),
);

/** The claims that wait for the signed-in user's decision, the longest waiting first. */
export const selectAwaitingClaims = createSelector(
  [selectClaims, selectRunningProcessByTargetId, state => state.userId],
  (claims, processByTargetId, userId) =>
    claims
      .filter(claim => isClaimAwaitingUser(claim, userId) && !processByTargetId.has(claim.id))
      .sort((first, second) => compareStrings(first.submittedAt, second.submittedAt)),
);

/** The approved claims that the signed-in user may mark as paid, newest first. The cache holds them all. */
export const selectPayableClaims = createSelector(
  [selectClaims, selectCurrentUser, selectActiveUsers],
  (claims, user, activeUsers) =>
    claims
      .filter(claim => claim.status === 'approved' && canPayClaim(user, claim, activeUsers))
      .sort(compareNewestFirst),
);
