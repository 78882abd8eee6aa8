import { readCell } from '@parafa/domain/importCells';
import { listMissingFields, matchColumns } from '@parafa/domain/importHeaders';
import { MAX_NAME_LENGTH } from '@parafa/domain/limits';
import { SPREADSHEET_COLUMNS } from '@parafa/domain/spreadsheetColumns';
import { readFile } from 'node:fs/promises';

import { ImportFileError } from './ImportFileError.js';
import { readTable } from './readTable.js';
import { EMPTY_CELL } from './sheetRows.js';
import { sortManagersFirst } from './sortManagersFirst.js';
import { assertValid, ProblemError } from '../../../http/errors.js';

const CHUNK_ROW_COUNT = 200;
const TOTAL_LABEL_PATTERN = /^(razem|suma|ogółem|łącznie|total)(:.*)?$/i;

/**
 * @typedef {object} ImportRow
 * @property {number} row Its number in the user's spreadsheet.
 * @property {Record<string, string>} values Each field's text as the file has it.
 * @property {object} input The fields that were read, as a form would send them.
 * @property {{ field: string | null, code: string }[]} errors
 */

function truncateText(text) {
  return text.slice(0, MAX_NAME_LENGTH).toWellFormed();
}

function listColumns({ header, rows }) {
  const columns = header.cells.map(cell => ({ heading: truncateText(cell.text), example: '' }));
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      columns[index] ??= { heading: '', example: '' };
      columns[index].example ||= truncateText(cell.text);
    });
  }
  return columns;
}

/** A requested column is taken from the field that it would match by its heading. */
function resolveMapping(kind, columns, requestedMapping) {
  const requestedIndexes = Object.values(requestedMapping);
  const isOutOfRange = requestedIndexes.some(index => index >= columns.length);
  assertValid(isOutOfRange ? [{ field: 'columnMapping', code: 'invalid' }] : []);
  const headings = columns.map(({ heading }, index) =>
    requestedIndexes.includes(index) ? '' : heading,
  );
  return { ...matchColumns(kind, headings), ...requestedMapping };
}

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

/** @returns {ImportRow} */
function convertRow({ row, cells }, { table, kind, columnMapping, currency }) {
  const importRow = { row, values: {}, input: {}, errors: [] };
  for (const column of SPREADSHEET_COLUMNS[kind]) {
    const index = columnMapping[column.field];
    const cell = cells[index] ?? EMPTY_CELL;
    if (cell.text === '') continue;
    const heading = table.header.cells[index]?.text;
    const field = column.appendsTo ?? column.field;
    const { value, code } = readCell(cell, { column, currency, heading });
    importRow.values[field] = truncateText(appendText(importRow.values[field], cell.text));
    if (code) importRow.errors.push({ field, code });
    else importRow.input[field] = appendText(importRow.input[field], value);
  }
  const code = checkRowShape(cells, table);
  return code ? { ...importRow, errors: [{ field: null, code }] } : importRow;
}

/** The main thread parses one chunk at a time. Cloning every row at once would block it. */
function serializeInChunks(rows) {
  return Array.from({ length: Math.ceil(rows.length / CHUNK_ROW_COUNT) }, (_, index) =>
    JSON.stringify(rows.slice(index * CHUNK_ROW_COUNT, (index + 1) * CHUNK_ROW_COUNT)),
  );
}

async function readRows({ filePath, kind, encoding, requestedMapping, currency }) {
  const table = await readTable(await readFile(filePath), { kind, encoding });
  const { sheetName, ignoredSheetNames, header } = table;
  const columns = listColumns(table);
  const columnMapping = resolveMapping(kind, columns, requestedMapping);
  const layout = { sheetName, ignoredSheetNames, headerRow: header.row, columns, columnMapping };

  const missingFields = listMissingFields(kind, columnMapping);
  if (missingFields.length > 0) {
    throw new ImportFileError(
      'missing_column',
      `file has no column for ${missingFields.join(', ')}`,
      {
        ...layout,
        errors: missingFields.map(field => ({ field, code: 'missing_column' })),
      },
    );
  }

  const rows = table.rows.map(row => convertRow(row, { table, kind, columnMapping, currency }));
  const rowChunks = serializeInChunks(kind === 'users' ? sortManagersFirst(rows) : rows);
  return { layout, rowCount: rows.length, rowChunks };
}

/** Runs in a worker thread. A problem is returned, because a thrown error would lose its class. */
export async function readImportFile(options) {
  try {
    return await readRows(options);
  } catch (error) {
    if (error instanceof ProblemError) return { problem: error.problem };
    throw error;
  }
}
