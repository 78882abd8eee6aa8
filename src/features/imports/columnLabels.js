import { SPREADSHEET_COLUMNS } from '@parafa/domain/spreadsheetColumns';

const LETTER_COUNT = 26;

export function getFieldLabel(language, kind, field) {
  return SPREADSHEET_COLUMNS[kind].find(column => column.field === field).headings[language];
}

/** As a spreadsheet names its columns: 0 is A, and 26 is AA. */
export function getColumnLetters(index) {
  const prefix = index < LETTER_COUNT ? '' : getColumnLetters(Math.floor(index / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
}

export function getColumnLabel(t, { heading }, index) {
  return heading || t('imports.columns.unnamed', { letters: getColumnLetters(index) });
}
