import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { createDraft } from '../support/documents.js';
import { createCompany, patchRecord, postCompany } from '../support/records.js';

const PHONE = { 'X-Device-Id': 'phone' };
const TABLET = { 'X-Device-Id': 'tablet' };

function renameCompany(client, company, name) {
  return patchRecord(client, '/companies', company, { name });
}

for (const [description, memberName, firstHeaders, secondHeaders, status] of [
  ['the same user and device', 'employee', PHONE, PHONE, 200],
  ["the user's other device", 'employee', TABLET, PHONE, 409],
  ['another user with the same device id', 'colleague', PHONE, PHONE, 409],
  ['the same user, both without a device id', 'employee', {}, {}, 409],
]) {
  test(`responds ${status} after a later write from ${description}`, async t => {
    const team = await createTeam(t);
    const company = await createCompany(team.employee);
    await renameCompany(team[memberName], company, 'First').set(firstHeaders).expect(200);

    assert.equal(
      (await renameCompany(team.employee, company, 'Second').set(secondHeaders)).status,
      status,
    );
  });
}

test('sends the current record and its last writer with a conflict', async t => {
  const { employee, colleague } = await createTeam(t);
  const company = await createCompany(employee);
  const { body: current } = await renameCompany(colleague, company, 'First');

  const { body } = await renameCompany(employee, company, 'Second');

  assert.deepEqual([body.code, body.record, body.changedBy], ['conflict', current, colleague.id]);
});

test("detects another user's write behind a later own write", async t => {
  const { employee, colleague } = await createTeam(t);
  const company = await createCompany(employee);
  const { body: renamed } = await renameCompany(colleague, company, 'First');
  await renameCompany(employee, renamed, 'Second').set(PHONE).expect(200);

  assertProblem(await renameCompany(employee, company, 'Third').set(PHONE), 409, 'conflict');
});

test('accepts the Unix epoch as the base after a create from the same device', async t => {
  const { employee } = await createTeam(t);
  const { body } = await postCompany(employee).set(PHONE);

  const response = await renameCompany(
    employee,
    { ...body, updatedAt: new Date(0).toISOString() },
    'First',
  ).set(PHONE);

  assert.equal(response.status, 200);
});

test('reads a base with a UTC offset', async t => {
  const { employee, colleague } = await createTeam(t);
  const { id } = await createCompany(employee);

  assertProblem(
    await renameCompany(colleague, { id, updatedAt: '2027-01-12T09:30:00+01:00' }, 'First'),
    409,
    'conflict',
  );
});

test('refuses a delete with a stale base', async t => {
  const { employee } = await createTeam(t);
  const draft = await createDraft(employee);
  await patchRecord(employee, '/documents', draft, { title: 'Pine' }).set(TABLET);

  assertProblem(
    await employee.delete(`/documents/${draft.id}`).query({ baseUpdatedAt: draft.updatedAt }),
    409,
    'conflict',
  );
});

test('raises updatedAt after the clock is set back', async t => {
  const { server, employee } = await createTeam(t);
  const company = await createCompany(employee);
  server.clock.setNow('2027-01-01T00:00:00Z');

  assert.equal(
    (await renameCompany(employee, company, 'First')).body.updatedAt,
    '2027-01-12T09:00:00.001Z',
  );
});
