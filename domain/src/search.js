import { MAX_NAME_LENGTH } from './limits.js';

const MAX_TERM_COUNT = 12;
const SEPARATED_NUMBER_PATTERN = /^(?:pl|00)? ?\d[\d ]{3,}$/;

function removeDiacritics(text) {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Matching the words is about twice as fast as replacing what separates them. */
function listFoldedWords(text) {
  // "ł" has no Unicode decomposition.
  const plainText = removeDiacritics(text.toLowerCase()).replace(/ł/g, 'l');
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Lower-case words without diacritics or punctuation: `Łódź, FV/12` becomes `lodz fv 12`. */
export function foldText(text) {
  return listFoldedWords(text).join(' ');
}

/** The text that the server indexes and the phone scans. Every word follows a space. */
export function createSearchKey(values) {
  return ['', ...listFoldedWords(values.filter(Boolean).join(' '))].join(' ');
}

/** The part of typed text that is searched for. */
export function toSearchText(query) {
  return query.trim().slice(0, MAX_NAME_LENGTH);
}

/**
 * Returns alternatives, each a list of word prefixes that must all match. A tax ID or phone typed
 * with separators also matches as one number. A query without letters or digits matches nothing.
 *
 * @returns {string[][]}
 */
export function parseSearchQuery(query) {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return [];

  const terms = foldedQuery.split(' ').slice(0, MAX_TERM_COUNT);
  if (!SEPARATED_NUMBER_PATTERN.test(foldedQuery)) return [terms];

  const digits = foldedQuery.replace(/^(pl|00)| /g, '');
  return digits === foldedQuery ? [terms] : [terms, [digits]];
}

/** Returns a predicate over the keys from `createSearchKey`. */
export function createSearchMatcher(query) {
  const alternatives = parseSearchQuery(query).map(terms => terms.map(term => ` ${term}`));
  return searchKey => alternatives.some(terms => terms.every(term => searchKey.includes(term)));
}

// "~" sorts after every ASCII letter, so each Polish letter follows its base letter.
const POLISH_SORT_SEQUENCES = {
  ą: 'a~',
  ć: 'c~',
  ę: 'e~',
  ł: 'l~',
  ń: 'n~',
  ó: 'o~',
  ś: 's~',
  ź: 'z~',
  ż: 'z~~',
};

/** A key whose binary order is the Polish alphabetical order, in SQLite and in JavaScript. */
export function createSortKey(text) {
  const lowerCaseText = text
    .normalize('NFC')
    .toLowerCase()
    .replace(/^[^\p{L}\p{N}]+/u, '');
  return removeDiacritics(
    lowerCaseText.replace(/[ąćęłńóśźż]/g, letter => POLISH_SORT_SEQUENCES[letter]),
  );
}
