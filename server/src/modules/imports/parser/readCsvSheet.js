import { findHeader, HEADER_SEARCH_ROW_COUNT } from '@parafa/domain/importHeaders';
import { MAX_IMPORT_COLUMN_COUNT } from '@parafa/domain/limits';
import { unescapeFormula } from '@parafa/domain/spreadsheetColumns';
import { CsvError, parse } from 'csv-parse/sync';

import { createRowLimitError, ImportFileError } from './ImportFileError.js';
import { assertColumnCount, MAX_SHEET_ROW_COUNT, normalizeCellText } from './sheetRows.js';

/** The first wins in a file of one column, whose names may hold commas. */
const DELIMITERS = [';', ',', '\t'];
/** Excel takes the delimiter from this line, and does not show it as a row. */
const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?[;,\t]*(?:\r\n|\r|\n)/i;
const NON_TABLE_PATTERN = /^\s*(?:<[?!a-z]|\{\s*["\\]|\[\s*\{)|\0/i;
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
/** A spreadsheet's own limit, which counts empty rows too. */
const MAX_RECORD_COUNT = 1_048_576;

const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

function decodeText(bytes, encoding) {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError(
      'not_utf8',
      `file is not valid in encoding=${encoding}; repeat with encoding=windows-1250 or save it as UTF-8`,
    );
  }
}

function toCell(field) {
  const text = normalizeCellText(field);
  if (!text.startsWith('=')) return { text: unescapeFormula(text) };
  // `="00123"` is how many programs keep the leading zeros of a code.
  const [, literal] = /^="([^"]*)"$/.exec(text) ?? [];
  return literal === undefined ? { text, code: 'formula_without_value' } : { text: literal.trim() };
}

function createQuoteError(row) {
  return new ImportFileError('csv_quote_not_closed', `a quote in row=${row} is not closed`, {
    row,
  });
}

/** With `relax_quotes`, an unclosed quote takes in the following rows, up to the next quote. */
function hasUnclosedQuote(fields, rawRecord) {
  return fields.some(
    field => /[\r\n]/.test(field) && !rawRecord.includes(`"${field.replaceAll('"', '""')}"`),
  );
}

function parseRows(text, delimiter) {
  const rows = [];

  function collectRow({ record, raw }, { records, empty_lines: emptyLineCount }) {
    const row = records + emptyLineCount;
    if (hasUnclosedQuote(record, raw)) throw createQuoteError(row);
    const columnCount = record.findLastIndex(field => field.trim() !== '') + 1;
    assertColumnCount(row, columnCount);
    const cells = record.slice(0, MAX_IMPORT_COLUMN_COUNT).map(toCell);
    if (cells.some(cell => cell.text !== '')) rows.push({ row, cells });
    if (rows.length > MAX_SHEET_ROW_COUNT || records > MAX_RECORD_COUNT) {
      throw createRowLimitError();
    }
  }

  try {
    parse(text, { ...CSV_OPTIONS, delimiter, raw: true, on_record: collectRow });
  } catch (error) {
    throw error instanceof CsvError
      ? createQuoteError(error.records + error.empty_lines + 1)
      : error;
  }
  return rows;
}

/** The delimiter is the one that yields the best header. */
function findDelimiter(kind, text) {
  const samples = DELIMITERS.map(delimiter => {
    const records = parse(text.slice(0, DELIMITER_SAMPLE_LENGTH), {
      ...CSV_OPTIONS,
      delimiter,
      skip_records_with_empty_values: true,
      skip_records_with_error: true,
      to: HEADER_SEARCH_ROW_COUNT,
    });
    return { delimiter, rows: records.map(record => ({ cells: record.map(toCell) })) };
  });
  return findHeader(kind, samples)?.sheet.delimiter ?? DELIMITERS[0];
}

export function readCsvSheet(bytes, { kind, encoding }) {
  const fileText = decodeText(bytes, encoding);
  if (NON_TABLE_PATTERN.test(fileText)) {
    throw new ImportFileError(
      'not_spreadsheet',
      'file is binary data, markup or JSON, not CSV or XLSX',
    );
  }
  const [delimiterLine = '', delimiter] = DELIMITER_LINE_PATTERN.exec(fileText) ?? [];
  const text = fileText.slice(delimiterLine.length);
  return {
    name: null,
    isDelimited: true,
    rows: parseRows(text, delimiter ?? findDelimiter(kind, text)),
  };
}
