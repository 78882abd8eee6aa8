import { foldText } from './search.js';
import { SPREADSHEET_COLUMNS } from './spreadsheetColumns.js';

/** The header is among this many first rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 20;

/**
 * @typedef {{ row: number, cells: import('./importCells.js').Cell[] }} SheetRow `row` starts at 1.
 * @typedef {Record<string, number | null>} ColumnMapping Each field's column index, from 0.
 */

/** `Cena netto [zł]` and `cena_netto` have the same key. */
function toHeadingKey(heading) {
  return foldText(heading.replace(/\([^()]*\)|\[[^[\]]*\]/g, '')).replace(/ |(pln|zl)$/g, '');
}

/** @returns {ColumnMapping} */
export function matchColumns(kind, headings) {
  const headingKeys = headings.map(toHeadingKey);
  return Object.fromEntries(
    SPREADSHEET_COLUMNS[kind].map(({ field, headings: { pl, en }, aliases }) => {
      const indexes = [pl, en, field, ...aliases].map(name =>
        headingKeys.indexOf(toHeadingKey(name)),
      );
      return [field, indexes.find(index => index >= 0) ?? null];
    }),
  );
}

function countDistinctTexts({ cells }) {
  return new Set(cells.map(cell => cell.text).filter(Boolean)).size;
}

/** A title can hold a known heading too, but it has one text where a header has several. */
function scoreHeader(kind, row) {
  const texts = row.cells.map(cell => cell.text);
  const matchCount = Object.values(matchColumns(kind, texts)).filter(
    index => index !== null,
  ).length;
  const hasSeveralTexts = countDistinctTexts(row) > 1;
  return 2 * matchCount + Number(hasSeveralTexts);
}

/** A title is narrower than its table, and a data row can hold more heading words than the header. */
function isEarlierHeader(kind, row, bestRow) {
  const columnMapping = matchColumns(
    kind,
    row.cells.map(cell => cell.text),
  );
  return (
    listMissingFields(kind, columnMapping).length === 0 &&
    countDistinctTexts(row) >= countDistinctTexts(bestRow)
  );
}

/**
 * Finds the row that looks most like a header, unless an earlier row of its sheet is one too.
 *
 * @param {{ rows: SheetRow[] }[]} sheets
 * @returns {{ sheet: object, headerIndex: number } | undefined} Undefined when no sheet has a row.
 */
export function findHeader(kind, sheets) {
  const candidates = sheets.flatMap(sheet =>
    sheet.rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((row, headerIndex) => ({ sheet, headerIndex, score: scoreHeader(kind, row) })),
  );
  const [best] = candidates.sort((first, second) => second.score - first.score);
  if (!best) return undefined;

  const { sheet, headerIndex } = best;
  const earlierIndex = sheet.rows
    .slice(0, headerIndex)
    .findIndex(row => isEarlierHeader(kind, row, sheet.rows[headerIndex]));
  return { sheet, headerIndex: earlierIndex >= 0 ? earlierIndex : headerIndex };
}

/** @param {ColumnMapping} columnMapping */
export function listMissingFields(kind, columnMapping) {
  const isMissing = field => columnMapping[field] === null;
  const requiredFields = SPREADSHEET_COLUMNS[kind]
    .filter(column => column.isRequired)
    .map(column => column.field);
  const isCompanyNameRequired = kind === 'contacts' && isMissing('companyTaxId');
  return [...requiredFields, ...(isCompanyNameRequired ? ['companyName'] : [])].filter(isMissing);
}
