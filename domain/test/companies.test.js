import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hasValidTaxIdChecksum, normalizeTaxId } from '../src/companies.js';
import { assertProperty } from './support/assertProperty.js';

test('removes any separator and the PL prefix from a tax ID', () => {
  assertProperty(
    fc.stringMatching(/^\d{10}$/),
    fc.constantFrom(' ', '-', '–', '\u00a0'),
    (digits, separator) => assert.equal(normalizeTaxId(['pl', ...digits].join(separator)), digits),
  );
});

test('accepts exactly one check digit', () => {
  const taxIds = [...'0123456789'].map(digit => `526025027${digit}`);

  assert.deepEqual(taxIds.filter(hasValidTaxIdChecksum), ['5260250274']);
});
