import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fromMinorUnits, isAmount, parseAmountInput, toMinorUnits } from '../src/money.js';
import { assertProperty } from './support/assertProperty.js';

const minorUnitValues = fc.integer({ min: -999_999_999_999, max: 999_999_999_999 });

for (const [text, expected] of [
  ['60,50', '60.50'],
  ['60.50', '60.50'],
  ['60,5', '60.50'],
  ['1 234,56', '1234.56'],
  ['1\u00a0234,56', '1234.56'],
  ['1.234,56', '1234.56'],
  ['−5', '-5.00'],
  ['-0', '0.00'],
  ['1,234', null],
  ['1.234', null],
  ['12 34', null],
  ['1e3', null],
  ['', null],
  ['10000000000', null],
]) {
  test(`parses "${text}" as ${expected}`, () => {
    assert.equal(parseAmountInput(text), expected);
  });
}

test('converts minor units to a decimal and back without loss', () => {
  assertProperty(minorUnitValues, value =>
    assert.equal(toMinorUnits(fromMinorUnits(value)), value),
  );
});

test('parses an amount as Polish, English and German locales print it', () => {
  assertProperty(minorUnitValues, fc.constantFrom('pl', 'en', 'de'), (value, locale) => {
    const text = (value / 100).toLocaleString(locale, { minimumFractionDigits: 2 });

    assert.equal(parseAmountInput(text), fromMinorUnits(value));
  });
});

test('parses any text as a valid amount or null', () => {
  assertProperty(fc.stringMatching(/^[\d ,.-]{0,16}$/), text => {
    const amount = parseAmountInput(text);

    assert.ok(amount === null || isAmount(amount));
  });
});

test('refuses to convert a third decimal digit', () => {
  assert.throws(() => toMinorUnits('1.005'), RangeError);
});
