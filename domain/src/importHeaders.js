import { foldText } from './search.js';
import { SPREADSHEET_COLUMNS } from './spreadsheetColumns.js';

/** The header is among this many first rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 20;

const CURRENCY_HEADINGS = [
  'Waluta sprzedaży',
  'Waluta ceny',
  'Waluta',
  'Kod waluty',
  'Symbol waluty',
  'Price currency',
  'Currency',
  'Currency code',
];
const CURRENCY_NOTE_PATTERN = /\b(walu(ta|cie)|currency|ceny( netto)? w|prices in)\b.*/i;

/**
 * @typedef {{ row: number, cells: import('./importCells.js').Cell[] }} SheetRow `row` starts at 1.
 * @typedef {Record<string, number | null>} ColumnMapping Each field's column index, from 0.
 */

/** `Cena netto [zł]` and `cena_netto` have the same key. */
function toHeadingKey(heading) {
  return foldText(heading.replace(/\([^()]*\)|\[[^[\]]*\]/g, '')).replace(/ |(pln|zl)$/g, '');
}

/** The index of the first of `names` that is a heading, or null. */
function findColumn(headingKeys, names) {
  const indexes = names.map(name => headingKeys.indexOf(toHeadingKey(name)));
  return indexes.find(index => index >= 0) ?? null;
}

/** @returns {ColumnMapping} */
export function matchColumns(kind, headings) {
  const headingKeys = headings.map(toHeadingKey);
  return Object.fromEntries(
    SPREADSHEET_COLUMNS[kind].map(({ field, headings: { pl, en }, aliases }) => [
      field,
      findColumn(headingKeys, [pl, en, field, ...aliases]),
    ]),
  );
}

/** The index of the column that names each row's currency, or null. */
export function findCurrencyColumn(headings) {
  return findColumn(headings.map(toHeadingKey), CURRENCY_HEADINGS);
}

/** What the rows above the header say of the currency, as in `Waluta: EUR`. */
export function getCurrencyNote(titleRows) {
  return titleRows.map(row => CURRENCY_NOTE_PATTERN.exec(listTexts(row).join(' '))?.[0]).join(' ');
}

function listTexts({ cells }) {
  return cells.map(cell => cell.text);
}

function listRequiredColumns(kind) {
  return SPREADSHEET_COLUMNS[kind].filter(column => column.isRequired);
}

function countDistinctTexts(row) {
  return new Set(listTexts(row).filter(Boolean)).size;
}

/** Unlike an alias such as `Firma`, a heading that an export writes is seldom a title or a value. */
function hasExportHeadings(kind, row) {
  const headingKeys = listTexts(row).map(toHeadingKey);
  return listRequiredColumns(kind).every(
    ({ headings }) => findColumn(headingKeys, Object.values(headings)) !== null,
  );
}

/** A title can hold a known heading too, but it has one text where a header has several. */
function scoreHeader(kind, row) {
  const indexes = Object.values(matchColumns(kind, listTexts(row)));
  const matchCount = indexes.filter(index => index !== null).length;
  const hasSeveralTexts = countDistinctTexts(row) > 1;
  return 4 * matchCount + 2 * Number(hasSeveralTexts) + Number(hasExportHeadings(kind, row));
}

/**
 * A data row can hold more heading words than its header. `bestRow` is not one when it is wider than
 * `row`, has the export's headings, or has headings where `row` requires values.
 */
function isEarlierHeader(kind, row, bestRow) {
  const columnMapping = matchColumns(kind, listTexts(row));
  const bestIndexes = Object.values(matchColumns(kind, listTexts(bestRow)));
  return (
    listMissingFields(kind, columnMapping).length === 0 &&
    countDistinctTexts(row) >= countDistinctTexts(bestRow) &&
    !hasExportHeadings(kind, bestRow) &&
    !listRequiredColumns(kind).every(({ field }) => bestIndexes.includes(columnMapping[field]))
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
  const requiredFields = listRequiredColumns(kind).map(column => column.field);
  const isCompanyNameRequired = kind === 'contacts' && isMissing('companyTaxId');
  return [...requiredFields, ...(isCompanyNameRequired ? ['companyName'] : [])].filter(isMissing);
}
