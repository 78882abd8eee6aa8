import OpenApiValidator from 'express-openapi-validator';
import { fileURLToPath } from 'node:url';

const API_SPEC_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

/** Checks the shape of each request. `@parafa/domain` checks the business rules. */
export function createRequestValidator({ isResponseValidationEnabled }) {
  return OpenApiValidator.middleware({
    apiSpec: API_SPEC_PATH,
    $refParser: { mode: 'dereference' },
    validateRequests: { allErrors: true },
    validateResponses: Boolean(isResponseValidationEnabled),
    validateSecurity: false,
    ajvFormats: { mode: 'full' },
    fileUploader: false,
  });
}
