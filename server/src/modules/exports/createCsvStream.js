import { escapeFormula } from '@parafa/domain/spreadsheetColumns';
import { stringify } from 'csv-stringify';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { compose } from 'node:stream';

import { createCellReader } from './createCellReader.js';

/** What Excel opens correctly with Polish regional settings. */
const CSV_OPTIONS = {
  bom: true,
  delimiter: ';',
  record_delimiter: 'windows',
  quoted_match: /[\r\n\t]/,
};

function toDecimalComma(text) {
  return text.replace('.', ',');
}

/** Excel reads `+48601234567` as the number 4,86E+10, and keeps `(+48) 601234567` as text. */
function formatPhone(text) {
  const phone = parsePhoneNumberFromString(text);
  return phone ? `(+${phone.countryCallingCode}) ${phone.nationalNumber}` : escapeFormula(text);
}

/** Any other type is text. */
const FORMATTERS = {
  amount: toDecimalComma,
  number: toDecimalComma,
  percentage: text => `${toDecimalComma(String(Number(text)))}%`,
  phone: formatPhone,
};

async function* readRecords({ columns, rows }, locale) {
  const readCell = createCellReader(locale);
  yield columns.map(column => column.headings[locale.language]);
  for await (const row of rows) {
    yield columns.map(column => {
      const text = readCell(row, column);
      return text && (FORMATTERS[column.type] ?? escapeFormula)(text);
    });
  }
}

/** @param {import('./service.js').Sheet} sheet */
export function createCsvStream(sheet, locale) {
  return compose(readRecords(sheet, locale), stringify(CSV_OPTIONS));
}
