import { formatCellNumber } from '@parafa/domain/importCells';
import ExcelJS from 'exceljs';

import { assertWorkbookSize } from './assertWorkbookSize.js';
import { ImportFileError } from './ImportFileError.js';
import { assertColumnCount, EMPTY_CELL, normalizeCellText } from './sheetRows.js';

/** exceljs expands a validation rule to every cell of its range, often a million. */
const IGNORED_NODES = [
  'dataValidations',
  'conditionalFormatting',
  'drawing',
  'picture',
  'tableParts',
];

/** exceljs expands a named range cell by cell too, and has no option to ignore one. */
class WorkbookWithoutNamedRanges extends ExcelJS.Workbook {
  get model() {
    return super.model;
  }

  set model(model) {
    super.model = { ...model, definedNames: [] };
  }
}

function convertValue(value, format) {
  if (value === null || value === undefined) return EMPTY_CELL;
  if (typeof value === 'number') return { text: formatCellNumber(value), number: value, format };
  if (typeof value !== 'object') return { text: normalizeCellText(String(value)) };
  if (value instanceof Date) {
    return { text: value.toJSON()?.slice(0, 10) ?? '#', code: 'date_cell' };
  }
  if (value.error) return { text: value.error, code: 'cell_error' };
  if (value.richText) return convertValue(value.richText.map(run => run.text).join(''));
  return convertValue(value.text, format);
}

/** Each cell of a merged range has the range's value. */
function convertCell({ master: cell }) {
  if (cell.type !== ExcelJS.ValueType.Formula) return convertValue(cell.value, cell.numFmt);
  if (cell.result !== undefined) return convertValue(cell.result, cell.numFmt);
  return { text: `=${cell.formula}`, code: 'formula_without_value' };
}

function readRows(worksheet) {
  const rows = [];
  worksheet.eachRow((sheetRow, row) => {
    const cells = [];
    sheetRow.eachCell((cell, columnNumber) => {
      assertColumnCount(row, columnNumber);
      cells[columnNumber - 1] = convertCell(cell);
    });
    if (cells.some(cell => cell.text !== '')) {
      rows.push({ row, cells: Array.from(cells, cell => cell ?? EMPTY_CELL) });
    }
  });
  return rows;
}

async function loadWorkbook(bytes) {
  try {
    await assertWorkbookSize(bytes);
    return await new WorkbookWithoutNamedRanges().xlsx.load(bytes, { ignoreNodes: IGNORED_NODES });
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError('workbook_damaged', `file is not a valid XLSX: ${error.message}`);
  }
}

/** The visible sheets that have content. */
export async function readWorkbookSheets(bytes) {
  const { worksheets } = await loadWorkbook(bytes);
  if (worksheets.length === 0) {
    throw new ImportFileError('not_spreadsheet', 'file is a ZIP archive without XLSX worksheets');
  }
  return worksheets
    .filter(worksheet => !['hidden', 'veryHidden'].includes(worksheet.state))
    .map(worksheet => ({ name: worksheet.name, isDelimited: false, rows: readRows(worksheet) }))
    .filter(sheet => sheet.rows.length > 0);
}
