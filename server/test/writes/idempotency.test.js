import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { deleteExpiredRows } from '../../src/jobs/deleteExpiredRows.js';
import { assertProblem } from '../support/assertions.js';
import { addUser, createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument, postDocument } from '../support/documents.js';
import { getRecord, patchRecord } from '../support/records.js';
import { runJob } from '../support/runJob.js';
import { postTemplate } from '../support/workflow.js';

const KEY_HEADER = { 'Idempotency-Key': 'change-1' };

test('replays a create with its first status and the current record', async t => {
  const { employee } = await createTeam(t);
  const id = randomUUID();
  const { body: draft } = await postDocument(employee, { id }).set(KEY_HEADER);
  await patchRecord(employee, '/documents', draft, { title: 'Pine' });

  const { status, body } = await postDocument(employee, { id }).set(KEY_HEADER);

  assert.deepEqual([status, body.title], [201, 'Pine']);
});

test('runs parallel replays of a command once', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createDraft(employee);

  const responses = await Promise.all(
    [1, 2].map(() => employee.post(`/documents/${id}/register`).set(KEY_HEADER)),
  );

  assert.deepEqual(
    responses.map(({ body }) => body.registerNo),
    ['INV/2027/1', 'INV/2027/1'],
  );
});

test('replays a delete', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createDraft(employee);
  await employee.delete(`/documents/${id}`).set(KEY_HEADER);

  assert.equal((await employee.delete(`/documents/${id}`).set(KEY_HEADER)).status, 204);
});

test('replays a 4xx although the request would now succeed', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createDraft(employee);
  await employee.post(`/documents/${id}/archive`).set(KEY_HEADER);
  await employee.post(`/documents/${id}/register`);

  const response = await employee.post(`/documents/${id}/archive`).set(KEY_HEADER);

  assertProblem(response, 409, 'document_is_draft');
  assert.equal(response.body.record.status, 'registered');
});

test('replays a success without a record that the user may no longer read', async t => {
  const { employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(employee, { addresseeId: colleague.id });
  const sendChange = () =>
    patchRecord(colleague, '/documents', document, { addresseeId: null }).set(KEY_HEADER);
  await sendChange();

  const { status, text } = await sendChange();

  assert.deepEqual([status, text], [200, 'null']);
});

test("replays an admin's write after the loss of the role", async t => {
  const { server, admin } = await createTeam(t);
  const id = randomUUID();
  await postTemplate(admin, { id }).set(KEY_HEADER);
  server.database.execute("UPDATE users SET role = 'employee' WHERE id = @id", { id: admin.id });

  assert.equal((await postTemplate(admin, { id }).set(KEY_HEADER)).status, 201);
});

test('rejects a key that was used for another request', async t => {
  const { employee } = await createTeam(t);
  await postDocument(employee).set(KEY_HEADER);

  assertProblem(await postDocument(employee).set(KEY_HEADER), 422, 'idempotency_key_reused');
});

test("keeps users' keys apart", async t => {
  const { employee, colleague } = await createTeam(t);
  await postDocument(employee).set(KEY_HEADER);

  assert.equal((await postDocument(colleague).set(KEY_HEADER)).status, 201);
});

for (const [now, description, status] of [
  ['2028-01-12T09:00:00Z', 'keeps a key for a year', 422],
  ['2028-01-15T09:00:00Z', 'deletes a key after a year', 201],
]) {
  test(description, async t => {
    const { server, employee } = await createTeam(t);
    await postDocument(employee).set(KEY_HEADER);
    server.clock.setNow(now);
    await runJob(server, deleteExpiredRows);

    assert.equal((await postDocument(employee).set(KEY_HEADER)).status, status);
  });
}

test('never reuses the id of a deleted record', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createDraft(employee);
  await employee.delete(`/documents/${id}`);

  assertProblem(await postDocument(employee, { id }), 409, 'id_in_use');
});

test("does not reveal the record behind another user's id", async t => {
  const { employee, colleague } = await createTeam(t);
  const { id } = await createDraft(employee);

  const { status, body } = await postDocument(colleague, { id });

  assert.deepEqual([status, body.record], [409, null]);
});

test("replays an admin's own demotion with its first status", async t => {
  const { server, orgId } = await createTeam(t);
  const secondAdmin = addUser(server, { orgId, role: 'admin' });
  const user = await getRecord(secondAdmin, '/users', secondAdmin);
  const sendDemotion = () =>
    patchRecord(secondAdmin, '/users', user, { role: 'employee' }).set(KEY_HEADER);
  await sendDemotion().expect(200);

  assert.equal((await sendDemotion()).status, 200);
});
