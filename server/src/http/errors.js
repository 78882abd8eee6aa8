/** The catalogue of error codes, with the HTTP status of each. Clients translate the code. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  invalid_request: 400,
  invalid_client: 400,
  invalid_grant: 400,
  unsupported_grant_type: 400,

  unauthorized: 401,

  forbidden: 403,

  not_found: 404,

  method_not_allowed: 405,

  conflict: 409,
  id_in_use: 409,
  approval_given: 409,
  booking_cancelled: 409,
  booking_of_event: 409,
  claim_in_process: 409,
  claim_locked: 409,
  claim_not_approved: 409,
  claim_not_draft: 409,
  claim_not_submitted: 409,
  document_archived: 409,
  document_in_workflow: 409,
  document_is_draft: 409,
  document_not_archived: 409,
  document_not_draft: 409,
  invoice_not_paid: 409,
  invoice_paid: 409,
  last_admin: 409,
  opportunity_in_use: 409,
  opportunity_in_workflow: 409,
  process_not_running: 409,
  step_not_active: 409,
  user_inactive: 409,

  body_too_large: 413,
  file_too_large: 413,
  unpacked_file_too_large: 413,

  not_spreadsheet: 415,
  not_xml: 415,
  unsupported_media_type: 415,
  workbook_unsupported: 415,

  validation_failed: 422,
  booking_overlap: 422,
  csv_quote_not_closed: 422,
  idempotency_key_reused: 422,
  invoice_invalid: 422,
  invoice_version_unsupported: 422,
  missing_column: 422,
  no_rows: 422,
  not_invoice: 422,
  not_utf8: 422,
  too_many_columns: 422,
  too_many_rows: 422,
  workbook_damaged: 422,
  wrong_step_kind: 422,
  xml_has_doctype: 422,
  xml_malformed: 422,
  xml_not_utf8: 422,
  xml_too_deep: 422,

  rate_limited: 429,

  internal_error: 500,

  storage_full: 507,
};

/** An error that the client receives as RFC 9457 problem JSON. */
export class ProblemError extends Error {
  /**
   * @param {keyof typeof ERROR_STATUSES} code
   * @param {object} [extensions] Further members of the problem, such as `errors`.
   */
  constructor(code, detail, extensions = {}) {
    super(detail);
    this.problem = { status: ERROR_STATUSES[code], code, detail, ...extensions };
  }
}

export class ValidationError extends ProblemError {
  /** @param {{ field: string, code: string }[]} errors */
  constructor(errors) {
    const summary = errors.map(error => `${error.field} (${error.code})`).join(', ');
    super('validation_failed', `invalid fields: ${summary}`, { errors });
  }
}

export function assertValid(errors) {
  if (errors.length > 0) throw new ValidationError(errors);
}

/** @param {string} operation Completes "may not …", such as `delete document 42`. */
export function assertPermitted(isPermitted, operation) {
  if (!isPermitted) throw new ProblemError('forbidden', `the signed-in user may not ${operation}`);
}
