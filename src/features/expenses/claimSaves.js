import { validateClaimCommand } from '@parafa/domain/claimFlow';
import { LINE_FIELDS, validateLine } from '@parafa/domain/claimLines';
import { checkLines, upsertLine } from '@parafa/domain/claims';
import { pickFields } from '@parafa/domain/records';
import { checkRequiredName, collectErrors } from '@parafa/domain/validation';

import { buildCommand, buildCreate, buildUpdate } from '../../sync/changes';

/*
 * Each `prepare…` function returns a SaveRequest with its validation `errors`. `claim` is the record
 * as the user saw it, so that the server refuses a decision on what has changed since.
 */

const RECEIPT_FIELDS = ['fileKey', 'fileName', 'mimeType', 'sizeBytes', 'sha256'];

export function buildClaimCreate({ id, title, currency }) {
  return buildCreate('expense_claim', id, { title }, { localFields: { currency } });
}

export function prepareTitleSave(values, { id, record }, currency) {
  const title = values.title.trim();
  const change = record
    ? buildUpdate('expense_claim', record, { title })
    : buildClaimCreate({ id, title, currency });
  return {
    label: title,
    changes: record?.title === title ? [] : [change],
    errors: collectErrors({ title: checkRequiredName(title) }),
  };
}

/**
 * The queue holds the one line and not all of them, so it stays small on a long claim.
 *
 * @param {object} input For `buildLine`. A `receipt` with a `uri` is uploaded first.
 */
export function prepareLineSave(claim, input) {
  const { receipt } = input;
  const edited = upsertLine(claim, { ...input, receiptKey: receipt?.fileKey ?? null });
  const line = edited.lines.find(({ id }) => id === input.id);
  const localFields = {
    receipt: line.receipt && pickFields(line.receipt, RECEIPT_FIELDS),
    ratePerKm: line.ratePerKm,
  };
  const payload = pickFields(line, LINE_FIELDS);
  return {
    label: claim.title,
    uploads: line.receipt?.uri ? [line.receipt] : [],
    changes: [
      buildCommand('expense_claim', claim, 'save-line', { childId: line.id, payload, localFields }),
    ],
    errors: [
      ...validateLine(line, claim.currency),
      ...collectErrors({ lines: checkLines(edited) }),
    ],
  };
}

export function prepareLineRemoval(claim, line) {
  const payload = { lineId: line.id };
  return {
    label: claim.title,
    changes: [buildCommand('expense_claim', claim, 'remove-line', { childId: line.id, payload })],
    errors: [],
  };
}

/** @param {{ reason?: string, approverId?: string }} [input] `approverId` is the expected one, for the overlay. */
export function prepareClaimCommand(claim, action, { reason, approverId } = {}) {
  const options = { payload: { reason }, localFields: { approverId } };
  return {
    label: claim.title,
    changes: [buildCommand('expense_claim', claim, action, options)],
    errors: validateClaimCommand(action, { reason }),
  };
}
