import axios from 'axios/dist/node/axios.cjs';
import { randomUUID } from 'node:crypto';

import { attachPdf, createDraft, PDF_BYTES } from './fixtures/documents';
import { createTemplate, runStepCommand, startProcess } from './fixtures/workflow';
import { setUpTestServer } from './setUpTestServer';

const server = setUpTestServer();

function sendRequest(config) {
  const defaults = { baseURL: server.url, adapter: 'http', proxy: false, validateStatus: null };
  return axios.request({ ...defaults, url: '/health', ...config });
}

function postCompany(user) {
  return sendRequest({
    method: 'post',
    url: '/companies',
    data: { id: randomUUID(), name: 'Hotel Bałtyk' },
    headers: { Authorization: `Bearer ${user.accessToken}` },
  });
}

test.each([
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [409, 'conflict'],
  [422, 'validation_failed'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
])('answers a %i fault with the code %s', async (status, code) => {
  await server.addFault({ status });

  expect(await sendRequest()).toMatchObject({ status, data: { code } });
});

test('affects only the given number of requests', async () => {
  await server.addFault({ status: 500, count: 2 });

  const responses = [await sendRequest(), await sendRequest(), await sendRequest()];

  expect(responses.map(response => response.status)).toEqual([500, 500, 200]);
});

test('skips a request with another method or path', async () => {
  await server.addFault({ status: 500, method: 'POST' });
  await server.addFault({ status: 500, pathPrefix: '/sync' });

  expect((await sendRequest()).status).toBe(200);
});

test('answers with a captive portal page', async () => {
  await server.addFault({ type: 'captive-portal' });

  expect((await sendRequest()).headers['content-type']).toMatch('text/html');
});

test('applies a request whose response is dropped', async () => {
  const { employee } = await server.createTeam();
  await server.addFault({ type: 'drop' });

  await expect(postCompany(employee)).rejects.toMatchObject({ code: 'ECONNRESET' });

  expect((await employee.api.get('/companies')).items).toHaveLength(1);
});

test('delays a response', async () => {
  await server.addFault({ type: 'delay', delayMs: 60_000 });

  await expect(sendRequest({ timeout: 200 })).rejects.toMatchObject({ code: 'ECONNABORTED' });
});

test('holds a response until it is released', async () => {
  await server.addFault({ type: 'hold' });
  const events = [];
  const heldRequest = sendRequest().then(() => events.push('response'));
  let requests = [];
  while (requests.length === 0) requests = await server.listRequests();

  events.push('release');
  await Promise.all([server.releaseResponses(), heldRequest]);

  expect(events).toEqual(['release', 'response']);
});

test('rejects a fault of an unknown type', async () => {
  await expect(server.addFault({ type: 'explode' })).rejects.toMatchObject({ status: 422 });
});

test('logs requests, except those of fixtures', async () => {
  await createDraft((await server.createTeam()).employee);
  await sendRequest({ headers: { 'Idempotency-Key': 'key-1' } });

  expect(await server.listRequests()).toEqual([
    { method: 'GET', path: '/health', idempotencyKey: 'key-1' },
  ]);
});

test('keeps a user signed in after the clock moves', async () => {
  const { employee } = await server.createTeam();
  await server.setNow('2028-03-01T10:00:00Z');

  expect((await createDraft(employee)).createdAt).toBe('2028-03-01T10:00:00.000Z');
});

test('stores the bytes of an attached file', async () => {
  const { employee } = await server.createTeam();

  const { versions } = await attachPdf(employee, await createDraft(employee));

  expect(await employee.api.downloadFile(versions[0].fileKey)).toEqual(PDF_BYTES);
});

test('routes the default template to the approver, then to the admin', async () => {
  const { admin, approver, employee } = await server.createTeam();
  const process = await startProcess(employee, { template: await createTemplate(admin) });

  const { steps } = await runStepCommand(approver, process, 'approve');

  expect(steps[1]).toMatchObject({ status: 'active', assigneeId: admin.id });
});
