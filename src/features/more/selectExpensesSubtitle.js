import { joinParts } from '../../components/joinParts';
import { selectAwaitingClaims, selectDraftClaims } from '../../entities/claims/claimSelectors';

export function selectExpensesSubtitle(state, t) {
  const draftCount = selectDraftClaims(state).length;
  const awaitingCount = selectAwaitingClaims(state).length;
  const parts = [
    draftCount > 0 && t('expenses.menu.draftCount', { count: draftCount }),
    awaitingCount > 0 && t('expenses.menu.awaitingCount', { count: awaitingCount }),
  ];
  return joinParts(parts) || null;
}
