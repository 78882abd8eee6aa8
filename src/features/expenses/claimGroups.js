import { listRatesInForce } from '@parafa/domain/mileageRates';
import { sumAmounts } from '@parafa/domain/money';

const OWN_SECTION_KEYS = ['toCorrect', 'draft', 'submitted', 'approved', 'paid'];
const TEAM_SECTION_KEYS = ['awaiting', 'submitted', 'approved', 'rejected', 'paid'];

function groupByKey(keys, items, getKey) {
  return keys.map(key => ({ key, items: items.filter(item => getKey(item) === key) }));
}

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

/** One section for each claimant. Its first item stands for the person, and has all their `claims`. */
export function groupByClaimant(claims, sortedUsers) {
  return sortedUsers
    .map(user => ({ id: user.id, user, claims: claims.filter(claim => claim.userId === user.id) }))
    .filter(person => person.claims.length > 0)
    .map(person => ({ key: person.id, items: [person, ...person.claims] }));
}

export function groupRates(rates, { date, currency }) {
  const ratesInForce = listRatesInForce(rates, { date, currency });
  return groupByKey(['current', 'upcoming', 'past'], rates, rate => {
    if (ratesInForce.includes(rate)) return 'current';
    return rate.active && rate.currency === currency && rate.validFrom > date ? 'upcoming' : 'past';
  });
}
