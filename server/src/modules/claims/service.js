import { resolveApproverId } from '@parafa/domain/assignees';
import {
  applyClaimCommand,
  getCommandLock,
  isClaimant,
  isClaimEditable,
  isCommandPermitted,
  validateClaimCommand,
} from '@parafa/domain/claimFlow';
import { LINE_FIELDS, validateLine } from '@parafa/domain/claimLines';
import {
  buildClaim,
  checkLines,
  editClaim,
  omitLine,
  upsertLine,
  validateClaim,
  validateEachLine,
  validateSubmission,
} from '@parafa/domain/claims';
import { pickFields } from '@parafa/domain/records';
import { collectErrors } from '@parafa/domain/validation';

import { commitClaim } from './commitClaim.js';
import { createLineResolver } from './createLineResolver.js';
import { deleteClaimRow } from './repository.js';
import { assertPermitted, assertValid } from '../../http/errors.js';
import { logDeletion } from '../../records/logWrite.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict, assertState } from '../../records/writeGuards.js';
import { deleteCommentsOfTarget } from '../comments/service.js';
import { setFileUses } from '../files/repository.js';
import { findOrganisation } from '../organisations/repository.js';
import { listActiveUsers } from '../users/repository.js';

function toAuditedLine(line) {
  return pickFields(line, LINE_FIELDS);
}

function getEditableClaim(context, id, baseUpdatedAt) {
  const claim = getReadableRecord(context, 'expense_claim', id);
  assertPermitted(isClaimant(context.user, claim), `change claim ${id}`);
  assertNoConflict(context, 'expense_claim', id, baseUpdatedAt);
  assertState(!isClaimEditable(claim) && 'claim_locked', 'claim', claim);
  return claim;
}

function applyInput(context, claim, input) {
  const { resolveLine, validateReferences } = createLineResolver(context, claim);
  const edited = editClaim(claim, { title: input.title, lines: input.lines?.map(resolveLine) });
  assertValid([...validateClaim(edited), ...validateEachLine(edited, validateReferences)]);
  return { claim: edited, details: input.lines && { lines: edited.lines.map(toAuditedLine) } };
}

export function createClaim(context, input) {
  const { id, title } = input;
  assertIdUnused(context, 'expense_claim', id);
  const { currency } = findOrganisation(context.database, context.orgId);
  const emptyClaim = buildClaim({ id, title, currency }, context);
  commitClaim(context, { action: 'create', ...applyInput(context, emptyClaim, input) });
}

export function updateClaim(context, id, input) {
  const previous = getEditableClaim(context, id, input.baseUpdatedAt);
  const edit = applyInput(context, previous, input);
  if (!input.lines && edit.claim.title === previous.title) return;
  commitClaim(context, { action: 'update', previous, ...edit });
}

/** The body is one line, so its errors carry no `lines.<index>` prefix. */
export function saveClaimLine(context, id, input) {
  const previous = getEditableClaim(context, id, input.baseUpdatedAt);
  const { resolveLine, validateReferences } = createLineResolver(context, previous);
  const claim = upsertLine(previous, resolveLine(input));
  const line = claim.lines.find(other => other.id === input.id);
  assertValid([
    ...validateLine(line, claim.currency),
    ...validateReferences(line),
    ...collectErrors({ lines: checkLines(claim) }),
  ]);
  const details = { line: toAuditedLine(line) };
  commitClaim(context, { action: 'save-line', previous, claim, details });
}

export function removeClaimLine(context, id, input) {
  const previous = getEditableClaim(context, id, input.baseUpdatedAt);
  const line = previous.lines.find(other => other.id === input.lineId);
  assertValid(collectErrors({ lineId: !line && 'not_found' }));
  const details = { line: toAuditedLine(line) };
  commitClaim(context, {
    action: 'remove-line',
    previous,
    claim: omitLine(previous, input),
    details,
  });
}

export function deleteClaim(context, id, { baseUpdatedAt }) {
  const claim = getEditableClaim(context, id, baseUpdatedAt);
  assertState(claim.status !== 'draft' && 'claim_not_draft', 'claim', claim);

  deleteCommentsOfTarget(context, { targetType: 'expense_claim', targetId: id });
  setFileUses(context.database, { entity: 'expense_claim', id }, []);
  logDeletion(context, { entity: 'expense_claim', id });
  deleteClaimRow(context.database, id);
}

/** @param {{ action: string, reason?: string, baseUpdatedAt?: string }} input `action` is one of `CLAIM_COMMANDS`. */
export function runClaimCommand(context, id, { action, reason, baseUpdatedAt }) {
  const { database, orgId, user } = context;
  const previous = getReadableRecord(context, 'expense_claim', id);
  // Only the claimant's own commands depend on the user list.
  const activeUsers = isClaimant(user, previous) ? listActiveUsers(database, orgId) : [];
  assertPermitted(isCommandPermitted(user, previous, action, activeUsers), `${action} claim ${id}`);
  assertNoConflict(context, 'expense_claim', id, baseUpdatedAt);
  assertState(getCommandLock(previous, action), 'claim', previous);

  const isSubmission = action === 'submit';
  assertValid(
    isSubmission ? validateSubmission(previous) : validateClaimCommand(action, { reason }),
  );
  const input = isSubmission ? { approverId: resolveApproverId(user.id, activeUsers) } : { reason };
  const claim = applyClaimCommand(previous, action, input, context);
  commitClaim(context, { action, previous, claim });
}
