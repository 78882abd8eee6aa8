import { once } from 'node:events';
import { PassThrough } from 'node:stream';

import { createCellReader } from './createCellReader.js';

/** Excel's calendar starts in 1900 and is a day off before March, so an earlier date stays text. */
const MIN_EXCEL_DATE = '1900-03-01';

function toDate(text) {
  return text < MIN_EXCEL_DATE ? text : new Date(text);
}

const TEXT_FORMAT = { width: 32, style: { numFmt: '@' }, toValue: String };
const SHORT_TEXT_FORMAT = { ...TEXT_FORMAT, width: 16 };
const DATE_FORMAT = { width: 12, style: { numFmt: 'yyyy-mm-dd' }, toValue: toDate };

const CELL_FORMATS = {
  amount: { width: 14, style: { numFmt: '#,##0.00' }, toValue: Number },
  choice: SHORT_TEXT_FORMAT,
  code: SHORT_TEXT_FORMAT,
  date: DATE_FORMAT,
  email: TEXT_FORMAT,
  multiline: { ...TEXT_FORMAT, width: 48 },
  number: { width: 8, style: {}, toValue: Number },
  percentage: { width: 10, style: { numFmt: '0.00%' }, toValue: text => Number(`${text}e-2`) },
  phone: SHORT_TEXT_FORMAT,
  taxId: SHORT_TEXT_FORMAT,
  text: TEXT_FORMAT,
  timestamp: DATE_FORMAT,
};

/** Leaves room for the filter button. */
const HEADING_PADDING = 4;

function addWorksheet(workbook, { name, columns }, language) {
  const worksheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  worksheet.columns = columns.map(({ type, headings }) => ({
    header: headings[language],
    width: Math.max(CELL_FORMATS[type].width, headings[language].length + HEADING_PADDING),
  }));
  worksheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } };
  worksheet.getRow(1).font = { name: 'Calibri', size: 11, bold: true };
  return worksheet;
}

function appendRow(worksheet, columns, texts) {
  const row = worksheet.addRow([]);
  columns.forEach(({ type }, index) => {
    if (texts[index] === null) return;
    const cell = row.getCell(index + 1);
    cell.value = CELL_FORMATS[type].toValue(texts[index]);
    // ExcelJS caches a style by its identity, so cells share the object.
    cell.style = CELL_FORMATS[type].style;
  });
  row.commit();
}

async function writeWorkbook(output, sheets, locale) {
  // ExcelJS is slow to load, and most server starts never need it.
  const { WorkbookWriter } = await import('./WorkbookWriter.js');
  const workbook = new WorkbookWriter(output);
  const readCell = createCellReader(locale);

  for (const sheet of sheets) {
    const worksheet = addWorksheet(workbook, sheet, locale.language);
    for await (const row of sheet.rows) {
      if (output.destroyed) return;
      appendRow(
        worksheet,
        sheet.columns,
        sheet.columns.map(column => readCell(row, column)),
      );
      // ExcelJS ignores backpressure.
      if (output.writableNeedDrain) await once(output, 'drain');
    }
    worksheet.commit();
  }
  await workbook.commit();
}

/** @param {import('./service.js').Sheet[]} sheets */
export function createWorkbookStream(sheets, locale) {
  const output = new PassThrough();
  writeWorkbook(output, sheets, locale).catch(error => output.destroy(error));
  return output;
}
