import { findHeader } from '@parafa/domain/importHeaders';
import { MAX_IMPORT_ROW_COUNT } from '@parafa/domain/limits';

import { createRowLimitError, ImportFileError } from './ImportFileError.js';
import { readCsvSheet } from './readCsvSheet.js';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected XLSX files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const OTHER_SIGNATURES = { PDF: '25504446', PNG: '89504e47', JPEG: 'ffd8ff' };

/** The content decides the format, because a picker's file name and MIME type are unreliable. */
async function readSheets(bytes, options) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) {
    // exceljs is slow to load, and a CSV file does not need it.
    const { readWorkbookSheets } = await import('./readWorkbookSheets.js');
    return readWorkbookSheets(bytes);
  }
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ImportFileError(
      'workbook_unsupported',
      'file is an .xls or password-protected workbook; save it as XLSX',
    );
  }
  const format = Object.keys(OTHER_SIGNATURES).find(name =>
    signature.startsWith(OTHER_SIGNATURES[name]),
  );
  if (format) throw new ImportFileError('not_spreadsheet', `file is ${format}, not CSV or XLSX`);
  return [readCsvSheet(bytes, options)];
}

/** The header and data rows of the sheet that matches `options.kind` best. */
export async function readTable(bytes, options) {
  const sheets = await readSheets(bytes, options);
  const { sheet, headerIndex } = findHeader(options.kind, sheets) ?? {};
  const rows = sheet?.rows.slice(headerIndex + 1) ?? [];
  if (rows.length === 0) throw new ImportFileError('no_rows', 'file has no rows below a header');
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  return {
    sheetName: sheet.name,
    ignoredSheetNames: sheets.filter(other => other !== sheet).map(other => other.name),
    isDelimited: sheet.isDelimited,
    titleRows: sheet.rows.slice(0, headerIndex),
    header: sheet.rows[headerIndex],
    rows,
  };
}
