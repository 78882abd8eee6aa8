import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en';
import { ERROR_STATUSES } from '../../server/src/http/errors';
import { listBaseKeys } from '../../test/app/listKeys';

const KEY_REFERENCE_PATTERN = new RegExp(
  `['\`]((?:${Object.keys(en).join('|')}|\\$\\{textPrefix\\})\\.(?:[\\w./-]|\\$\\{[^}]+\\})+)['\`]`,
  'g',
);
const FIELD_ERROR_CODE_PATTERN = /(?:&&\s+|\bcode: )'([a-z_]+)'/g;
const BLOCK_COMMENT_PATTERN = /\/\*\*[\s\S]*?\*\//g;

const CODES_WITHOUT_TEXT = [
  // The session handles these, and shows its own message.
  ...[
    'invalid_client',
    'invalid_grant',
    'invalid_request',
    'unauthorized',
    'unsupported_grant_type',
  ],
  // These have a screen of their own, or are shown as field errors.
  ...['missing_column', 'not_utf8', 'validation_failed'],
  // Only the operator's command line receives this.
  'workspace_in_use',
  // Only a request that the app never sends causes these.
  ...[
    'idempotency_key_reused',
    'malformed_request',
    'method_not_allowed',
    'unknown_field',
    'unsupported_media_type',
  ],
];
const PROBLEM_NAMESPACES = ['errors.problem', 'imports.fileErrors', 'invoices.problem'];

const keys = listBaseKeys(en);

function listMatches(directory, pattern) {
  const matches = readdirSync(directory, { recursive: true })
    .filter(name => /(?<!\.test)\.jsx?$/.test(name))
    .map(name => readFileSync(path.join(directory, name), 'utf8'))
    .flatMap(source => [...source.replace(BLOCK_COMMENT_PATTERN, '').matchAll(pattern)]);
  return [...new Set(matches.map(match => match[1]))];
}

/** A reference covers its key, the keys under it and its context variants. `${…}` matches any text. */
function toKeyPattern(reference) {
  const source = reference
    .split(/\$\{[^}]+\}/)
    .map(part => part.replaceAll('.', '\\.'))
    .join('.+');
  return new RegExp(`^${source}($|[._])`);
}

test('has every key that the code refers to', () => {
  const references = listMatches('src', KEY_REFERENCE_PATTERN);

  const missingKeys = references.filter(reference => {
    const pattern = toKeyPattern(reference);
    return !keys.some(key => pattern.test(key));
  });

  expect(missingKeys).toEqual([]);
});

test('has no key that the code does not refer to', () => {
  const patterns = listMatches('src', KEY_REFERENCE_PATTERN).map(toKeyPattern);

  expect(keys.filter(key => !patterns.some(pattern => pattern.test(key)))).toEqual([]);
});

test('has a text for every problem code that a user can be shown', () => {
  const missingCodes = Object.keys(ERROR_STATUSES)
    .filter(code => !CODES_WITHOUT_TEXT.includes(code))
    .filter(code => !PROBLEM_NAMESPACES.some(namespace => keys.includes(`${namespace}.${code}`)));

  expect(missingCodes).toEqual([]);
});

test('has a text for every field error code', () => {
  const codes = ['domain/src', 'server/src'].flatMap(directory =>
    listMatches(directory, FIELD_ERROR_CODE_PATTERN),
  );

  const missingCodes = codes
    .filter(code => !CODES_WITHOUT_TEXT.includes(code))
    .filter(code => !keys.some(key => key.endsWith(`.${code}`)));

  expect(missingCodes).toEqual([]);
});
