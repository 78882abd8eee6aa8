import { SPREADSHEET_COLUMNS } from '@parafa/domain/spreadsheetColumns';
import { collectErrors } from '@parafa/domain/validation';

import { assertValid } from '../../http/errors.js';

export const IMPORT_OPTION_FIELDS = ['dryRun', 'encoding', 'columnMapping'];

const ENCODINGS = ['utf-8', 'windows-1250'];

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function isColumnMapping(kind, mapping) {
  const fields = SPREADSHEET_COLUMNS[kind].map(column => column.field);
  const isValidEntry = ([field, index]) =>
    fields.includes(field) && (index === null || (Number.isInteger(index) && index >= 0));
  return mapping instanceof Object && Object.entries(mapping).every(isValidEntry);
}

/** The request validator runs before the multipart fields are read, so they are checked here. */
export function readImportOptions(
  kind,
  { dryRun = 'false', encoding = 'utf-8', columnMapping = '{}' },
) {
  const requestedMapping = parseJson(columnMapping);
  assertValid(
    collectErrors({
      dryRun: !['true', 'false'].includes(dryRun) && 'invalid',
      encoding: !ENCODINGS.includes(encoding.toLowerCase()) && 'invalid',
      columnMapping: !isColumnMapping(kind, requestedMapping) && 'invalid',
    }),
  );
  return { isDryRun: dryRun === 'true', encoding, requestedMapping };
}
