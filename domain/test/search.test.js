import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSearchKey, createSearchMatcher, createSortKey, foldText } from '../src/search.js';
import { assertProperty } from './support/assertProperty.js';

const polishWords = fc.string({
  unit: fc.constantFrom(...'aąbcćdeęlłmnńoóprsśyzźż'),
  minLength: 1,
  maxLength: 4,
});

function isMatch(query, text) {
  return createSearchMatcher(query)(createSearchKey([text]));
}

function compareSortKeys(left, right) {
  const [leftKey, rightKey] = [left, right].map(createSortKey);
  return Number(leftKey > rightKey) - Number(leftKey < rightKey);
}

for (const [query, text, isExpected] of [
  ['lodz', 'Łódź', true],
  ['gesl zaz', 'Zażółć gęślą', true],
  ['odz', 'Łódź', false],
  ['lodz x', 'Łódź', false],
  ['inv/2027', 'INV/2027/1', true],
  ['PL 526-025-02-74', '5260250274', true],
  ['***', '***', false],
]) {
  test(`"${query}" ${isExpected ? 'finds' : 'does not find'} "${text}"`, () => {
    assert.equal(isMatch(query, text), isExpected);
  });
}

test('folds composed, decomposed and upper-case Polish text alike', () => {
  assertProperty(polishWords, word =>
    assert.equal(foldText(word.toUpperCase().normalize('NFD')), foldText(word)),
  );
});

test('finds any text with a letter or digit by itself', () => {
  assertProperty(fc.string({ unit: 'grapheme' }), text =>
    assert.equal(isMatch(text, text), foldText(text) !== ''),
  );
});

test('sorts Polish surnames', () => {
  assert.deepEqual(['Żak', 'Maj', 'Łuk', 'Zych', 'Lis'].sort(compareSortKeys), [
    'Lis',
    'Łuk',
    'Maj',
    'Zych',
    'Żak',
  ]);
});

test('sorts Polish words as Intl.Collator does', () => {
  assertProperty(fc.array(polishWords, { minLength: 10 }), words =>
    assert.deepEqual(
      words.toSorted(compareSortKeys),
      words.toSorted(new Intl.Collator('pl').compare),
    ),
  );
});

test('ignores an opening quotation mark when sorting', () => {
  assert.equal(compareSortKeys('„Społem”', 'Alfa'), 1);
});
