import { buildLine, isReceiptMissing, validateLine } from './claimLines.js';
import { MAX_CLAIM_LINE_COUNT } from './limits.js';
import { isAmount, sumAmounts } from './money.js';
import { checkRequiredName, checkUniqueIds, collectErrors, prefixErrors } from './validation.js';

/** Each line is converted and rounded before it is added. An invalid line counts as zero. */
export function sumLines(lines) {
  return sumAmounts(lines.map(line => line.convertedAmount ?? '0'));
}

export function isPaidByCompany(line) {
  return line.paymentMethod === 'company_card';
}

function replaceLines(claim, lines) {
  return {
    ...claim,
    lines,
    totalGross: sumLines(lines),
    reimbursableAmount: sumLines(lines.filter(line => !isPaidByCompany(line))),
  };
}

/** `input.lines`, when given, replaces every line. */
export function editClaim(claim, { title = claim.title, lines }) {
  const renamed = { ...claim, title: title.trim() };
  if (!lines) return renamed;
  return replaceLines(
    renamed,
    lines.map(line => buildLine(line, claim)),
  );
}

/** `input.currency` is the organisation's. */
export function buildClaim({ id, title, currency, lines = [] }, { userId, now }) {
  const emptyDraft = {
    id,
    userId,
    status: 'draft',
    currency,
    submittedAt: null,
    approverId: null,
    absentUserId: null,
    rejectReason: null,
    isInProcess: false,
    paidAt: null,
    history: [],
    createdAt: now,
  };
  return editClaim(emptyDraft, { title, lines });
}

export function canAddLine(claim) {
  return claim.lines.length < MAX_CLAIM_LINE_COUNT;
}

/** Replaces the line that has `input.id`, or appends a new one. */
export function upsertLine(claim, input) {
  const line = buildLine(input, claim);
  const isNew = !claim.lines.some(({ id }) => id === line.id);
  return replaceLines(
    claim,
    isNew
      ? [...claim.lines, line]
      : claim.lines.map(other => (other.id === line.id ? line : other)),
  );
}

export function omitLine(claim, { lineId }) {
  return replaceLines(
    claim,
    claim.lines.filter(line => line.id !== lineId),
  );
}

/** The error code of the lines as a whole, or null. */
export function checkLines({ lines, totalGross }) {
  if (lines.length > MAX_CLAIM_LINE_COUNT) return 'too_many_lines';
  return checkUniqueIds(lines) ?? (isAmount(totalGross) ? null : 'total_too_large');
}

/** Names each error of `validate(line)` as `lines.<index>.<field>`. */
export function validateEachLine(claim, validate) {
  return claim.lines.flatMap((line, index) => prefixErrors(`lines.${index}`, validate(line)));
}

export function validateClaim(claim) {
  return [
    ...collectErrors({ title: checkRequiredName(claim.title), lines: checkLines(claim) }),
    ...validateEachLine(claim, line => validateLine(line, claim.currency)),
  ];
}

/** What a valid claim still needs before it can be submitted. */
export function validateSubmission(claim) {
  return [
    ...collectErrors({ lines: claim.lines.length === 0 && 'line_required' }),
    ...validateEachLine(claim, line =>
      collectErrors({ receiptKey: isReceiptMissing(line) && 'receipt_required' }),
    ),
  ];
}

export function getClaimSearchValues(claim) {
  return [claim.title, ...claim.lines.flatMap(line => [line.description, line.route])];
}
