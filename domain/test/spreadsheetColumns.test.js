import assert from 'node:assert/strict';
import { test } from 'node:test';

import { escapeFormula, unescapeFormula } from '../src/spreadsheetColumns.js';

test('puts an apostrophe before text that a spreadsheet would run', () => {
  assert.equal(escapeFormula('=1+1'), "'=1+1");
});

for (const text of ['=1+1', '+48601234567', '-', '@home', "'=quoted", "'t Hoekje", 'Alfa']) {
  test(`restores ${text} after escaping it`, () => {
    assert.equal(unescapeFormula(escapeFormula(text)), text);
  });
}
