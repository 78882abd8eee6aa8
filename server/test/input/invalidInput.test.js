import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeCursor } from '../../src/db/cursors.js';
import { assertFieldError } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { postActivity } from '../support/crm.js';
import { createDraft } from '../support/documents.js';
import { postTemplate } from '../support/workflow.js';

const LIST_PATHS = [
  '/documents',
  '/comments',
  '/companies',
  '/templates',
  '/workflow/instances',
  '/steps',
  '/sync',
];
const UNUSUAL_QUERIES = [
  'limit=0',
  'limit=1e400',
  'limit=1.5',
  'limit=1&limit=2',
  'limit=',
  'cursor=a&cursor=b',
  'cursor=%00',
  'cursor[a]=1',
  'q=a&q=b',
  'q=%00',
  'q=%22',
  'q=%ED%A0%80',
  'q=a*+OR+NEAR(',
  'q=%',
  'q=%CD%BA',
  'status=',
  'status=a,b',
  'type[]=invoice',
  'active=maybe',
  'taxId=1&taxId=2',
  '__proto__=1',
  'constructor=1',
  ...[null, {}, [1e300], [-1], [1.5], ['a', 1e300], ['\ud800', 1], [[]]].map(
    values => `cursor=${encodeCursor(values)}`,
  ),
];

function assertNoServerError(response, input) {
  assert.ok(response.status < 500, `status=${response.status} for ${JSON.stringify(input)}`);
}

for (const path of LIST_PATHS) {
  test(`handles any query string on ${path}`, async t => {
    const { employee } = await createTeam(t);

    for (const query of UNUSUAL_QUERIES) {
      assertNoServerError(await employee.get(path, query), query);
    }
  });

  test(`rejects a limit over 200 on ${path}`, async t => {
    const { employee } = await createTeam(t);

    assertFieldError(await employee.get(path, { limit: 201 }), 'limit', 'invalid');
  });
}

for (const [description, body, status] of [
  ['an array', '[]', 422],
  ['a string', '"a"', 400],
  ['null', 'null', 400],
  ['cut-off JSON', '{"id":', 400],
  ['a __proto__ key', '{"__proto__":{"id":1}}', 422],
  ['100,000 nested arrays', `{"id":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 422],
  ['more than 1 MB', JSON.stringify({ title: 'a'.repeat(1024 * 1024) }), 413],
]) {
  test(`responds ${status} to a body of ${description}`, async t => {
    const { employee } = await createTeam(t);
    const { id } = await createDraft(employee);

    for (const path of ['/documents', `/documents/${id}/register`]) {
      assert.equal((await employee.post(path).type('json').send(body)).status, status);
    }
  });
}

test('handles a create without a JSON body', async t => {
  const { employee } = await createTeam(t);

  for (const path of ['/documents', '/documents/', '/DOCUMENTS', '/versions']) {
    assertNoServerError(await employee.post(path), path);
    assertNoServerError(await employee.post(path).type('json'), path);
    assertNoServerError(await employee.post(path).type('text').send('a'), path);
  }
});

test('handles any id in a path', async t => {
  const { employee } = await createTeam(t);

  for (const id of ['%00', '%E0', '%ED%A0%80', '..%2F..', 'constructor']) {
    for (const path of ['/documents', '/versions', '/steps', '/files', '/unknown']) {
      assertNoServerError(await employee.get(`${path}/${id}`), [path, id]);
    }
    assertNoServerError(await employee.post(`/steps/${id}/approve`), id);
  }
});

test('rejects a body with 300,000 items as a whole', async t => {
  const { admin } = await createTeam(t);

  const response = await postTemplate(admin, { steps: Array(300_000).fill({}) });

  assertFieldError(response, 'body', 'invalid');
});

for (const timestamp of ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59']) {
  test(`rejects ${timestamp}, whose year in UTC does not have four digits`, async t => {
    const { employee } = await createTeam(t);

    assertFieldError(await postActivity(employee, { at: timestamp }), 'at', 'invalid');
  });
}
