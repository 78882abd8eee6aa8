const DUE_SOON = { icon: 'time-outline', tone: 'warning' };
const OVERDUE = { icon: 'alarm-outline', tone: 'overdue' };
const ACCEPTED = { icon: 'checkmark-circle-outline', tone: 'success' };
const REJECTED = { icon: 'close-circle-outline', tone: 'danger' };

export const NOTIFICATION_APPEARANCE = {
  approval_assigned: { icon: 'git-branch-outline', tone: 'accent' },
  step_assigned: { icon: 'git-branch-outline', tone: 'info' },
  step_due_soon: DUE_SOON,
  step_overdue: OVERDUE,
  process_approved: ACCEPTED,
  process_rejected: REJECTED,
  process_completed: ACCEPTED,
  process_cancelled: { icon: 'remove-circle-outline', tone: 'neutral' },
  claim_assigned: { icon: 'wallet-outline', tone: 'accent' },
  claim_due_soon: DUE_SOON,
  claim_overdue: OVERDUE,
  claim_approved: ACCEPTED,
  claim_rejected: REJECTED,
  claim_returned: { icon: 'arrow-undo-outline', tone: 'danger' },
  claim_paid: { icon: 'cash-outline', tone: 'success' },
  task_assigned: { icon: 'checkbox-outline', tone: 'info' },
  task_completed: ACCEPTED,
  task_due_soon: DUE_SOON,
  task_overdue: OVERDUE,
  document_addressed: { icon: 'mail-outline', tone: 'info' },
  document_shared: { icon: 'people-outline', tone: 'info' },
  invoice_due_soon: { icon: 'receipt-outline', tone: 'warning' },
  contract_due_soon: { icon: 'ribbon-outline', tone: 'warning' },
  event_invitation: { icon: 'calendar-outline', tone: 'info' },
  event_changed: { icon: 'calendar-outline', tone: 'warning' },
  comment: { icon: 'chatbubble-outline', tone: 'neutral' },
  mention: { icon: 'at-outline', tone: 'accent' },
};
