import { HEADER_SEARCH_ROW_COUNT } from '@parafa/domain/importHeaders';
import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_NAME_LENGTH,
} from '@parafa/domain/limits';

import { ImportFileError } from './ImportFileError.js';

/** The data rows, the header and the title rows above it. */
export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

export const EMPTY_CELL = { text: '' };

/** Also removes invisible characters, which text pasted from a web page or a phone book brings. */
export function normalizeCellText(text) {
  return text
    .replace(/\r\n?|\v/g, '\n')
    .replace(/[\u00AD\u200B\uFEFF\p{Bidi_Control}]/gu, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .normalize('NFC')
    .trim();
}

export function truncateText(text) {
  return text.slice(0, MAX_NAME_LENGTH).toWellFormed();
}

export function assertColumnCount(row, columnCount) {
  if (columnCount <= MAX_IMPORT_COLUMN_COUNT) return;
  throw new ImportFileError(
    'too_many_columns',
    `row=${row} has more than ${MAX_IMPORT_COLUMN_COUNT} columns`,
  );
}
