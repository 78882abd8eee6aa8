import { listMissingFields, matchColumns } from '@parafa/domain/importHeaders';
import { readFile } from 'node:fs/promises';

import { createRowConverter } from './createRowConverter.js';
import { ImportFileError } from './ImportFileError.js';
import { readTable } from './readTable.js';
import { truncateText } from './sheetRows.js';
import { sortManagersFirst } from './sortManagersFirst.js';
import { assertValid, ProblemError } from '../../../http/errors.js';
import { packRows } from '../rowChunks.js';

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

  const convertRow = createRowConverter(table, { kind, columnMapping, currency });
  const rows =
    kind === 'users' ? sortManagersFirst(table.rows, row => convertRow(row).input) : table.rows;
  return { layout, rowCount: rows.length, rowChunks: packRows(rows, convertRow) };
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
