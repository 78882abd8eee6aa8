import OpenApiValidator from 'express-openapi-validator';
import { fileURLToPath } from 'node:url';

import { assertValid, ValidationError } from './errors.js';

const API_SPEC_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));
/** The largest valid body is a claim of 200 lines, with 25 values each. */
const MAX_BODY_VALUE_COUNT = 6000;

/** The validator reports every error, which takes seconds for 1 MB of invalid array items. */
function limitBodyValueCount({ body }, _response, next) {
  const pendingValues = [body];
  let valueCount = 0;
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    const children = value instanceof Object ? Object.values(value) : [];
    valueCount += children.length;
    if (valueCount > MAX_BODY_VALUE_COUNT) {
      throw new ValidationError([{ field: 'body', code: 'invalid' }]);
    }
    pendingValues.push(...children);
  }
  next();
}

/** The validator coerces `limit=1e400` to Infinity, and then skips its `maximum`. */
function rejectInfiniteQueryValues({ query }, _response, next) {
  const fields = Object.keys(query).filter(name => [Infinity, -Infinity].includes(query[name]));
  assertValid(fields.map(field => ({ field, code: 'invalid' })));
  next();
}

/** Checks the shape of each request. `@parafa/domain` checks the business rules. */
export function createRequestValidator({ validateResponses = false } = {}) {
  const validateAgainstSpec = OpenApiValidator.middleware({
    apiSpec: API_SPEC_PATH,
    $refParser: { mode: 'dereference' },
    validateRequests: { allErrors: true },
    validateResponses,
    validateSecurity: false,
    ajvFormats: { mode: 'full' },
    fileUploader: false,
  });
  return [limitBodyValueCount, ...validateAgainstSpec, rejectInfiniteQueryValues];
}
