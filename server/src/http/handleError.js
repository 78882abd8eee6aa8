import { STATUS_CODES } from 'node:http';

import { ProblemError, ValidationError } from './errors.js';

const CODES_BY_STATUS = {
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

const STORAGE_FULL_ERROR_CODES = ['SQLITE_FULL', 'ENOSPC', 'EDQUOT'];

const FIELD_CODES_BY_KEYWORD = { required: 'required', additionalProperties: 'unknown_field' };

/** `/body/steps/0/name` with `required.openapi.validation` becomes `steps.0.name` and `required`. */
function toFieldError({ path, errorCode = '' }) {
  const [, location, ...segments] = path.split('/');
  const [keyword] = errorCode.split('.');
  return {
    field: segments.join('.') || location,
    code: FIELD_CODES_BY_KEYWORD[keyword] ?? 'invalid',
  };
}

function toProblemError(error) {
  if (error instanceof ProblemError) return error;
  if (STORAGE_FULL_ERROR_CODES.includes(error.code)) {
    return new ProblemError(
      'storage_full',
      "the server's disk is full and nothing was saved; repeat the request later",
    );
  }

  const isSchemaViolation = error.status === 400 && Array.isArray(error.errors);
  if (isSchemaViolation) {
    const errorsByField = new Map(error.errors.map(toFieldError).map(item => [item.field, item]));
    return new ValidationError([...errorsByField.values()]);
  }
  if (error.status >= 400 && error.status < 500) {
    return new ProblemError(CODES_BY_STATUS[error.status] ?? 'malformed_request', error.message);
  }
  return new ProblemError('internal_error', 'the request failed; the server log has the cause');
}

export function sendProblem(response, problem) {
  if (problem.status === 401) response.set('WWW-Authenticate', 'Bearer');
  response
    .status(problem.status)
    .type('application/problem+json')
    .json({ type: 'about:blank', title: STATUS_CODES[problem.status], ...problem });
}

export function handleError(error, _request, response, next) {
  if (response.headersSent) return next(error);

  const { problem } = toProblemError(error);
  // pino-http logs `response.err` with the request.
  if (problem.status >= 500) response.err = error;
  sendProblem(response, problem);
}
