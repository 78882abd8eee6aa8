import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatCellNumber, readCell } from '../src/importCells.js';

function createCell(content, format) {
  return typeof content === 'string'
    ? { text: content }
    : { text: formatCellNumber(content), number: content, format };
}

const VALUE_CASES = [
  ['amount', '60,5', '60.50'],
  ['amount', '1 234,56 zł', '1234.56'],
  ['amount', '1.234,56', '1234.56'],
  ['amount', 'PLN 1,234.56', '1234.56'],
  ['amount', '1,234,567', '1234567.00'],
  ['amount', '12,5000', '12.50'],
  ['amount', '12 €', '12 €'],
  ['amount', 0.1 + 0.2, '0.3'],
  ['percentage', '23%', '23.00'],
  ['percentage', '0,5 %', '0.50'],
  ['percentage', 23, '23'],
  ['percentage', 0.23, '23', '0%'],
  ['percentage', 23, '23', '0"%"'],
  ['taxId', '526.025.02.74', '5260250274'],
  ['taxId', '5260250274.0', '5260250274'],
  ['taxId', '5,260250274E+09', '5260250274'],
  ['taxId', 123456789, '0123456789', '000-000-00-00'],
  ['taxId', 123456789, '123456789'],
  ['taxId', '5,260,250,274', '5260250274'],
  ['phone', '601 234 567,00', '601234567'],
  ['phone', '601.234.000', '601234000'],
  ['amount', '1,2345E+03', '1234.5'],
  ['text', 'Tartak\tŻywiec', 'Tartak Żywiec'],
  ['phone', 601234567, '601234567'],
  ['code', 42, '00042', '00000'],
];

const ERROR_CASES = [
  ['amount', '1,234', 'ambiguous_number'],
  ['amount', '1.230', 'ambiguous_number'],
  ['amount', '12,3456', 'too_many_decimals'],
  ['amount', 1.234, 'too_many_decimals'],
  ['percentage', '0,23', 'ambiguous_rate'],
  ['percentage', 0.23, 'ambiguous_rate'],
  ['taxId', '5,26E+09', 'digits_lost'],
  ['code', '5,90123E+12', 'digits_lost'],
  ['code', 1e17, 'digits_lost'],
  ['text', '#N/D', 'cell_error'],
  ['text', '\uFFFDywiec', 'garbled_text'],
];

for (const [type, content, value, format] of VALUE_CASES) {
  test(`reads the ${type} ${JSON.stringify(content)} as ${value}`, () => {
    assert.deepEqual(readCell(createCell(content, format), { column: { type }, currency: 'PLN' }), {
      value,
    });
  });
}

for (const [type, content, code] of ERROR_CASES) {
  test(`reports the ${type} ${JSON.stringify(content)} as ${code}`, () => {
    assert.deepEqual(readCell(createCell(content), { column: { type }, currency: 'PLN' }), {
      code,
    });
  });
}
