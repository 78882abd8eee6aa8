import { sumAmounts } from '@parafa/domain/money';

import { groupByKey } from '../../components/list/groupByKey';

const OWN_SECTION_KEYS = ['toCorrect', 'draft', 'submitted', 'approved', 'paid'];
const TEAM_SECTION_KEYS = ['awaiting', 'submitted', 'approved', 'rejected', 'paid'];

export function groupOwnClaims(claims) {
  return groupByKey(OWN_SECTION_KEYS, claims, ({ status }) =>
    status === 'rejected' ? 'toCorrect' : status,
  );
}

export function groupTeamClaims(claims, awaitingClaims) {
  const awaitingIds = new Set(awaitingClaims.map(claim => claim.id));
  return groupByKey(TEAM_SECTION_KEYS, claims, ({ id, status }) =>
    awaitingIds.has(id) ? 'awaiting' : status,
  );
}

export function sumReimbursements(claims) {
  return sumAmounts(claims.map(claim => claim.reimbursableAmount));
}

/** One section for each claimant. Its first item stands for the claimant, and has all their `claims`. */
export function groupByClaimant(claims, sortedUsers) {
  return sortedUsers
    .map(user => ({ id: user.id, user, claims: claims.filter(claim => claim.userId === user.id) }))
    .filter(claimant => claimant.claims.length > 0)
    .map(claimant => ({ key: claimant.id, items: [claimant, ...claimant.claims] }));
}
