import assert from 'node:assert/strict';
import { test } from 'node:test';

import { loadConfig } from '../../src/config.js';
import { SERVER_PATH } from '../support/childProcesses.js';

test('listens on loopback by default', () => {
  assert.equal(loadConfig({}).host, '127.0.0.1');
});

test('allows any host behind a trusted proxy', () => {
  assert.equal(
    loadConfig({ HOST: '0.0.0.0', TRUST_PROXY: '10.0.0.0/8, loopback' }).host,
    '0.0.0.0',
  );
});

test('removes the trailing slash of PUBLIC_URL', () => {
  assert.equal(loadConfig({ PUBLIC_URL: 'https://example.com/' }).publicUrl, 'https://example.com');
});

for (const [name, value] of [
  ['HOST', '0.0.0.0'],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'example.com'],
  ['PUBLIC_URL', 'https://example.com/parafa'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TLS_CERT_PATH', '/missing.pem'],
  ['LOG_LEVEL', 'verbose'],
]) {
  test(`rejects ${name}=${value} with its name and value`, () => {
    assert.throws(
      () => loadConfig({ [name]: value }),
      error => error.message.startsWith(`${name}=${value} `),
    );
  });
}

test('rejects a certificate without a key', () => {
  assert.throws(() => loadConfig({ TLS_CERT_PATH: SERVER_PATH }), /TLS_KEY_PATH is not set/);
});

test('rejects TLS files that are not PEM', () => {
  assert.throws(
    () => loadConfig({ TLS_CERT_PATH: SERVER_PATH, TLS_KEY_PATH: SERVER_PATH }),
    /are not a PEM certificate and its key/,
  );
});
