export const CLAIM_APPEARANCE = { icon: 'wallet-outline', tone: 'success' };

export const CLAIM_STATUS_APPEARANCE = {
  draft: { icon: 'create-outline', tone: 'neutral' },
  submitted: { icon: 'paper-plane-outline', tone: 'info' },
  approved: { icon: 'checkmark-circle-outline', tone: 'success' },
  rejected: { icon: 'arrow-undo-outline', tone: 'danger' },
  paid: { icon: 'cash-outline', tone: 'accent' },
};
