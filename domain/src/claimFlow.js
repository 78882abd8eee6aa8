import { resolveApproverId } from './assignees.js';
import { hasFinanceAccess, isAdmin } from './users.js';
import { checkRequired, checkText, collectErrors, trimToNull } from './validation.js';

export const EDITABLE_CLAIM_STATUSES = ['draft', 'rejected'];
/** The claimant can still act on these. */
export const OPEN_CLAIM_STATUSES = [...EDITABLE_CLAIM_STATUSES, 'submitted'];
/** Users with `canManageFinance` read these. */
export const FINANCE_CLAIM_STATUSES = ['approved', 'paid'];

/** The statuses that each command applies to, the one it leads to, and the error code for any other. */
const TRANSITIONS = {
  submit: { from: EDITABLE_CLAIM_STATUSES, to: 'submitted', errorCode: 'claim_locked' },
  withdraw: { from: ['submitted'], to: 'draft', errorCode: 'claim_not_submitted' },
  approve: { from: ['submitted'], to: 'approved', errorCode: 'claim_not_submitted' },
  reject: { from: ['submitted'], to: 'rejected', errorCode: 'claim_not_submitted' },
  'mark-paid': { from: ['approved'], to: 'paid', errorCode: 'claim_not_approved' },
  return: { from: ['approved'], to: 'rejected', errorCode: 'claim_not_approved' },
};

export const CLAIM_COMMANDS = Object.keys(TRANSITIONS);

export function isClaimEditable(claim) {
  return EDITABLE_CLAIM_STATUSES.includes(claim.status);
}

export function isClaimant(user, claim) {
  return claim.userId === user.id;
}

export function isClaimReviewer(user, claim) {
  return claim.approverId === user.id || isAdmin(user);
}

export function isClaimAwaitingUser(claim, userId) {
  return claim.status === 'submitted' && !claim.isInProcess && claim.approverId === userId;
}

/** Nobody marks their own claim as paid while someone else can. */
export function canPayClaim(user, claim, activeUsers) {
  if (!hasFinanceAccess(user)) return false;
  if (!isClaimant(user, claim)) return true;
  return !activeUsers.some(other => other.id !== user.id && hasFinanceAccess(other));
}

/** Nobody decides their own claim while someone else can. */
function canDecideClaim(user, claim, activeUsers) {
  if (!isClaimant(user, claim)) return isClaimReviewer(user, claim);
  return isAdmin(user) && resolveApproverId(user.id, activeUsers) === user.id;
}

/** Whether the command is the user's to give, whatever the claim's status. */
export function isCommandPermitted(user, claim, action, activeUsers) {
  if (action === 'submit' || action === 'withdraw') return isClaimant(user, claim);
  if (action === 'approve' || action === 'reject') return canDecideClaim(user, claim, activeUsers);
  return action === 'mark-paid' ? canPayClaim(user, claim, activeUsers) : isAdmin(user);
}

/** The error code that blocks the command in the claim's state, or null. */
export function getCommandLock(claim, action) {
  const { from, errorCode } = TRANSITIONS[action];
  if (!from.includes(claim.status)) return errorCode;
  return claim.isInProcess ? 'claim_in_process' : null;
}

/** A process takes the approver's decision over, so the same states allow both. */
export function getProcessLock(claim) {
  return getCommandLock(claim, 'approve');
}

export function validateClaimCommand(action, { reason }) {
  if (TRANSITIONS[action].to !== 'rejected') return [];
  return collectErrors({ reason: checkRequired(reason) ? 'reason_required' : checkText(reason) });
}

function getCommandFields(action, { approverId, reason }, now) {
  if (action === 'submit') {
    return { submittedAt: now, approverId, absentUserId: null, rejectReason: null };
  }
  if (action === 'withdraw') return { submittedAt: null, approverId: null, absentUserId: null };
  return action === 'mark-paid' ? { paidAt: now } : { rejectReason: reason };
}

/**
 * Changes the status and adds the command to the claim's history.
 *
 * @param {{ approverId?: string, reason?: string, isByProcess?: boolean }} input `approverId` is for `submit`.
 */
export function applyClaimCommand(claim, action, input, { userId, now }) {
  const { from, to } = TRANSITIONS[action];
  if (!from.includes(claim.status)) return claim;

  const { approverId, isByProcess = false } = input;
  const reason = to === 'rejected' ? trimToNull(input.reason) : null;
  const isDecision = action === 'approve' || action === 'reject';
  const regularApproverId = claim.absentUserId ?? claim.approverId;
  const isOnBehalfOfApprover = isDecision && !isByProcess && userId !== regularApproverId;
  const entry = {
    action,
    userId,
    at: now,
    reason,
    onBehalfOfId: isOnBehalfOfApprover ? regularApproverId : null,
    isOwnDecision: isDecision && userId === claim.userId,
    isByProcess,
  };
  return {
    ...claim,
    ...getCommandFields(action, { approverId, reason }, now),
    status: to,
    history: [...claim.history, entry],
  };
}

/** The overlay's reducer for each command. */
export const CLAIM_COMMAND_REDUCERS = Object.fromEntries(
  CLAIM_COMMANDS.map(action => [
    action,
    (claim, input, actor) => applyClaimCommand(claim, action, input, actor),
  ]),
);

/** The latest rejection or return, until a later approval makes it obsolete. */
export function findOpenRejection({ status, history }) {
  if (status === 'approved' || status === 'paid') return undefined;
  return history.filter(entry => entry.reason !== null).at(-1);
}
