import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';

import { createTeam } from '../support/createTeam.js';
import { getSignInPage, postSignInForm, startServerWithAccount } from '../support/signIn.js';
import { startTestServer } from '../support/startTestServer.js';

const YEAR_SECONDS = 365 * 24 * 60 * 60;

for (const path of [
  '/health',
  '/documents',
  '/auth/activate',
  '/auth/assets/page.css',
  '/socket.io/',
]) {
  test(`requires TLS for a year in the response to ${path}`, async t => {
    const server = await startTestServer(t);

    const { headers } = await supertest(server.url).get(path);

    assert.match(headers['strict-transport-security'], new RegExp(`^max-age=${YEAR_SECONDS};`));
  });
}

for (const [path, expectedType] of [
  ['/documents', 'application/json'],
  ['/unknown', 'application/problem+json'],
  ['/exports/companies?format=csv', 'text/csv'],
  ['/auth/activate', 'text/html'],
  ['/auth/assets/page.js', 'text/javascript'],
]) {
  test(`declares ${path} as ${expectedType} in UTF-8`, async t => {
    const { employee } = await createTeam(t);

    const { headers } = await employee.get(path);

    assert.equal(headers['content-type'], `${expectedType}; charset=utf-8`);
  });
}

test('forbids HTTP caches to store an API response', async t => {
  const { employee } = await createTeam(t);

  const { headers } = await employee.get('/documents');

  assert.equal(headers['cache-control'], 'no-store');
});

test('allows no active content in an API response', async t => {
  const { employee } = await createTeam(t);

  const { headers } = await employee.get('/documents');

  assert.match(headers['content-security-policy'], /^default-src 'none'/);
});

test('lets no other origin read a response', async t => {
  const { employee } = await createTeam(t);

  const { headers } = await employee.get('/documents').set('Origin', 'https://example.org');

  assert.equal(headers['access-control-allow-origin'], undefined);
});

for (const [description, sendRequest] of [
  ['the sign-in page', getSignInPage],
  ['a sign-in', postSignInForm],
]) {
  test(`sets no cookie with ${description}`, async t => {
    const { headers } = await sendRequest(await startServerWithAccount(t));

    assert.equal(headers['set-cookie'], undefined);
  });
}
