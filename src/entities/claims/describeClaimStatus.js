export function describeClaimStatus(t, { status, isInProcess }) {
  return t(`expenses.status.${isInProcess ? 'inProcess' : status}`);
}
