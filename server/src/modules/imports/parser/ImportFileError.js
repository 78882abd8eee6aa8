import { MAX_IMPORT_ROW_COUNT } from '@parafa/domain/limits';

import { ProblemError } from '../../../http/errors.js';

/** A fault of the whole file. `extensions` may replace `errors`. */
export class ImportFileError extends ProblemError {
  constructor(code, detail, extensions) {
    super(code, detail, { errors: [{ field: 'file', code }], ...extensions });
  }
}

export function createRowLimitError() {
  return new ImportFileError('too_many_rows', `file has more than ${MAX_IMPORT_ROW_COUNT} rows`);
}
