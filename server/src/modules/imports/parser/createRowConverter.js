import { readCell } from '@parafa/domain/importCells';
import { findCurrencyColumn, getCurrencyNote } from '@parafa/domain/importHeaders';
import { SPREADSHEET_COLUMNS } from '@parafa/domain/spreadsheetColumns';

import { EMPTY_CELL, truncateText } from './sheetRows.js';

const TOTAL_LABEL_PATTERN = /^(razem|suma|ogółem|łącznie|total)(:.*)?$/i;

/**
 * @typedef {object} ImportRow
 * @property {number} row Its number in the user's spreadsheet.
 * @property {Record<string, string>} values Each field's text as the file has it.
 * @property {object} input The fields that were read, as a form would send them.
 * @property {{ field: string | null, code: string }[]} errors
 */

/** A company can be called Total, but then its other cells are not all figures. */
function isTotalRow([firstCell, ...otherCells]) {
  return (
    TOTAL_LABEL_PATTERN.test(firstCell.text) && !otherCells.some(cell => /^\p{L}/u.test(cell.text))
  );
}

function checkRowShape(cells, { header, rows, isDelimited }) {
  const hasText = cell => cell.text !== '';
  // Cells past the header mean that an unquoted delimiter has shifted the row.
  if (isDelimited && cells.slice(header.cells.length).some(hasText)) return 'extra_cells';
  if (cells === rows.at(-1).cells && isTotalRow(cells.filter(hasText))) return 'total_row';
  const isHeader = header.cells.every((cell, index) => cell.text === (cells[index]?.text ?? ''));
  return isHeader ? 'repeated_header' : null;
}

/** A file can have a full name beside the surname, which is then not repeated. */
function appendText(text, suffix) {
  if (text === undefined) return suffix;
  return ` ${text} `.includes(` ${suffix} `) ? text : `${text} ${suffix}`;
}

/** @returns {(row: import('@parafa/domain/importHeaders').SheetRow) => ImportRow} */
export function createRowConverter(table, { kind, columnMapping, currency }) {
  const headings = table.header.cells.map(cell => cell.text);
  const currencyIndex = findCurrencyColumn(headings);
  const currencyNote = getCurrencyNote(table.titleRows);

  return function convertRow({ row, cells }) {
    const importRow = { row, values: {}, input: {}, errors: [] };
    const currencyText = cells[currencyIndex]?.text;
    for (const column of SPREADSHEET_COLUMNS[kind]) {
      const index = columnMapping[column.field];
      const cell = cells[index] ?? EMPTY_CELL;
      if (cell.text === '') continue;
      const label = `${headings[index] ?? ''} ${currencyNote}`;
      const field = column.appendsTo ?? column.field;
      const { value, code } = readCell(cell, { column, currency, label, currencyText });
      importRow.values[field] = truncateText(appendText(importRow.values[field], cell.text));
      if (code) importRow.errors.push({ field, code });
      else importRow.input[field] = appendText(importRow.input[field], value);
    }
    const code = checkRowShape(cells, table);
    return code ? { ...importRow, errors: [{ field: null, code }] } : importRow;
  };
}
