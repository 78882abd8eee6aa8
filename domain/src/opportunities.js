import { fromMinorUnits, normalizeAmount, toMinorUnits } from './money.js';
import { getChangedFields, hasFields, pickFields } from './records.js';
import { isAdmin } from './users.js';
import {
  checkAmount,
  checkCurrency,
  checkRequired,
  checkRequiredName,
  collectErrors,
  trimToNull,
} from './validation.js';

export const OPEN_STAGES = ['lead', 'qualified', 'proposal'];
export const STAGES = [...OPEN_STAGES, 'won', 'lost'];

/** What a process approves. */
const TERM_FIELDS = ['companyId', 'value', 'currency'];
export const OPPORTUNITY_FIELDS = ['title', ...TERM_FIELDS, 'stage', 'expectedClose'];

export function isOpenStage(stage) {
  return OPEN_STAGES.includes(stage);
}

export function hasChangedTerms(previous, opportunity) {
  return hasFields(getChangedFields(previous, opportunity, TERM_FIELDS));
}

export function isInWorkflow(opportunity) {
  return opportunity.approvalStatus === 'in_workflow';
}

function appendStageChange(opportunity, { userId, now }) {
  const { stage, value, currency, stageChanges } = opportunity;
  return [...stageChanges, { stage, value, currency, userId, at: now }];
}

/** `input.companyName` is for the phone's overlay. The server reads the name from the company. */
export function editOpportunity(opportunity, input, actor) {
  const merged = { ...opportunity, ...pickFields(input, [...OPPORTUNITY_FIELDS, 'companyName']) };
  const edited = {
    ...merged,
    title: merged.title.trim(),
    value: normalizeAmount(trimToNull(merged.value)),
  };
  return {
    ...edited,
    approvalStatus: hasChangedTerms(opportunity, edited) ? null : edited.approvalStatus,
    stageChanges:
      edited.stage === opportunity.stage ? edited.stageChanges : appendStageChange(edited, actor),
  };
}

/** The first entry of `stageChanges` is the stage that the opportunity was created in. */
export function buildOpportunity(input, actor) {
  const emptyOpportunity = {
    id: input.id,
    expectedClose: null,
    ownerId: actor.userId,
    approvalStatus: null,
    previousApprovalStatus: null,
    stageChanges: [],
    createdAt: actor.now,
  };
  return editOpportunity(emptyOpportunity, { ...input, stage: input.stage ?? 'lead' }, actor);
}

export function validateOpportunity({ title, companyId, value, currency }) {
  return collectErrors({
    title: checkRequiredName(title),
    companyId: checkRequired(companyId),
    value:
      checkRequired(value) ?? checkAmount(value) ?? (toMinorUnits(value) < 0 && 'negative_amount'),
    currency: checkRequired(currency) ?? checkCurrency(currency),
  });
}

/** @param {object} [owner] The user that `opportunity.ownerId` names. */
export function canChangeOpportunity(user, opportunity, owner) {
  return opportunity.ownerId === user.id || owner?.managerId === user.id || isAdmin(user);
}

/** Won and lost are final: only an admin gives such an opportunity another stage, or deletes it. */
export function isStageFinal(user, opportunity) {
  return !isOpenStage(opportunity.stage) && !isAdmin(user);
}

export function suspendApproval(opportunity) {
  if (isInWorkflow(opportunity)) return opportunity;
  return {
    ...opportunity,
    approvalStatus: 'in_workflow',
    previousApprovalStatus: opportunity.approvalStatus,
  };
}

/** @param {'approved' | 'rejected' | null} outcome Null restores the status from before the process. */
export function applyOutcome(opportunity, outcome) {
  return {
    ...opportunity,
    approvalStatus: outcome ?? opportunity.previousApprovalStatus,
    previousApprovalStatus: null,
  };
}

/**
 * One total for each currency, never added across: `mainCurrency` first, then by code.
 *
 * @returns {{ currency: string, amount: string }[]}
 */
export function sumByCurrency(opportunities, mainCurrency) {
  const totals = new Map();
  for (const { value, currency } of opportunities) {
    totals.set(currency, (totals.get(currency) ?? 0) + toMinorUnits(value));
  }
  const currencies = new Set([mainCurrency, ...[...totals.keys()].sort()]);
  return [...currencies]
    .filter(currency => totals.has(currency))
    .map(currency => ({ currency, amount: fromMinorUnits(totals.get(currency)) }));
}

export function getOpportunitySearchValues({ title, companyName }) {
  return [title, companyName];
}
