import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';

import {
  AUTHORIZE_PARAMETERS,
  EMAIL,
  getRedirectParameter,
  getSignInPage,
  PASSWORD,
  postSignInForm,
  startServerWithAccount,
} from '../support/signIn.js';

test('redirects to the app with a code, the issuer and the state', async t => {
  const server = await startServerWithAccount(t);

  const response = await postSignInForm(server).expect(303);

  assert.match(
    response.headers.location,
    /^app\.parafa\.mobile:\/auth\/callback\?code=[\w-]{43}&iss=https%3A%2F%2Fparafa\.example\.com&state=state-1$/,
  );
});

test('repeats every parameter of the request as a hidden field', async t => {
  const server = await startServerWithAccount(t);

  const { text } = await getSignInPage(server).expect(200);

  const fields = [...text.matchAll(/type="hidden" name="(.+?)" value="(.+?)"/g)].map(
    ([, name, value]) => [name, value],
  );
  assert.deepEqual(Object.fromEntries(fields), { ...AUTHORIZE_PARAMETERS, ui_locales: 'pl' });
});

test('ignores letter case and outer spaces in the workspace and e-mail', async t => {
  const server = await startServerWithAccount(t);

  const response = await postSignInForm(server, {
    workspace: ' Nowak-MEBLE ',
    email: ' Anna@Example.com ',
  });

  assert.equal(response.status, 303);
});

test('accepts the password in another Unicode normalization form', async t => {
  const server = await startServerWithAccount(t);

  const response = await postSignInForm(server, { password: PASSWORD.normalize('NFD') });

  assert.equal(response.status, 303);
});

for (const field of ['workspace', 'email', 'password']) {
  test(`gives the common message for a wrong ${field}`, async t => {
    const server = await startServerWithAccount(t);

    const response = await postSignInForm(server, { [field]: 'wrong', ui_locales: 'en' }).expect(
      401,
    );

    assert.match(response.text, /The workspace, e-mail or password is incorrect/);
  });
}

test('keeps the typed e-mail after a failure', async t => {
  const server = await startServerWithAccount(t);

  const response = await postSignInForm(server, { password: 'wrong' });

  assert.ok(response.text.includes(`value="${EMAIL}"`));
});

test('escapes the typed e-mail', async t => {
  const server = await startServerWithAccount(t);

  const response = await postSignInForm(server, { email: '"><b>' });

  assert.ok(response.text.includes('value="&quot;&gt;&lt;b&gt;"'));
});

for (const name of ['workspace', 'state']) {
  test(`escapes the ${name} parameter`, async t => {
    const server = await startServerWithAccount(t);

    const response = await getSignInPage(server, { [name]: '"><b>' }).expect(200);

    assert.doesNotMatch(response.text, /<b>/);
  });
}

test('encodes the state in the redirect', async t => {
  const server = await startServerWithAccount(t);

  const response = await postSignInForm(server, { state: 'a&code=b#c' });

  assert.equal(getRedirectParameter(response, 'state'), 'a&code=b#c');
});

test('rejects an inactive user', async t => {
  const server = await startServerWithAccount(t);
  server.database.execute('UPDATE users SET active = 0');

  const response = await postSignInForm(server);

  assert.equal(response.status, 401);
});

test('rejects a user who has no password yet', async t => {
  const server = await startServerWithAccount(t);
  server.database.execute('UPDATE users SET password_hash = NULL');

  const response = await postSignInForm(server, { password: '' });

  assert.equal(response.status, 401);
});

test('does not redirect to an unregistered URI', async t => {
  const server = await startServerWithAccount(t);

  const response = await postSignInForm(server, {
    redirect_uri: 'app.parafa.mobile:/auth/callback/other',
  }).expect(400);

  assert.equal(response.headers.location, undefined);
});

test('shows an error page to an unknown client', async t => {
  const server = await startServerWithAccount(t);

  const response = await getSignInPage(server, { client_id: 'other' });

  assert.equal(response.status, 400);
});

for (const [name, value, expectedError] of [
  ['state', '', 'invalid_request'],
  ['code_challenge', 'short', 'invalid_request'],
  ['code_challenge_method', 'plain', 'invalid_request'],
  ['response_type', 'token', 'unsupported_response_type'],
]) {
  test(`redirects with ${expectedError} for ${name}=${value}`, async t => {
    const server = await startServerWithAccount(t);

    const response = await getSignInPage(server, { [name]: value }).expect(303);

    assert.equal(getRedirectParameter(response, 'error'), expectedError);
  });
}

test('prefers ui_locales to Accept-Language', async t => {
  const server = await startServerWithAccount(t);

  const response = await getSignInPage(server, { ui_locales: 'de en-GB' }).set(
    'Accept-Language',
    'pl',
  );

  assert.match(response.text, /<html lang="en">/);
});

test('follows Accept-Language without ui_locales', async t => {
  const server = await startServerWithAccount(t);

  const response = await getSignInPage(server).set('Accept-Language', 'en-US,pl;q=0.5');

  assert.match(response.text, /<html lang="en">/);
});

test('lets the form redirect to each registered URI', async t => {
  const server = await startServerWithAccount(t, {
    redirectUris: [AUTHORIZE_PARAMETERS.redirect_uri, 'http://localhost:8081/callback'],
  });

  const response = await getSignInPage(server);

  assert.match(
    response.headers['content-security-policy'],
    /form-action 'self' app\.parafa\.mobile: http:\/\/localhost:8081$/,
  );
});

test('does not upgrade the requests of a page served over HTTP', async t => {
  const server = await startServerWithAccount(t);

  const response = await getSignInPage(server);

  assert.doesNotMatch(response.headers['content-security-policy'], /upgrade-insecure-requests/);
});

test('serves the font itself', async t => {
  const server = await startServerWithAccount(t);

  const response = await supertest(server.url).get(
    '/auth/assets/inter/files/inter-latin-ext-wght-normal.woff2',
  );

  assert.equal(response.status, 200);
});

test('serves no file from outside its assets', async t => {
  const server = await startServerWithAccount(t);

  const response = await supertest(server.url).get('/auth/assets/..%2FpageTexts.js');

  assert.doesNotMatch(response.text, /PAGE_TEXTS/);
});

test('shows an error page for an oversized form', async t => {
  const server = await startServerWithAccount(t);

  const response = await postSignInForm(server, { password: 'x'.repeat(200_000) }).expect(413);

  assert.equal(response.type, 'text/html');
});
