import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';
import { createDraft } from '../support/documents.js';
import { patchRecord } from '../support/records.js';
import { MANAGER_APPROVAL, runStepCommand, startDocumentProcess } from '../support/workflow.js';

function listAuditEvents(server, { id }) {
  return server.database.getRows(
    `SELECT action, fields, user_id AS userId, device_id AS deviceId, occurred_at AS occurredAt
     FROM audit_events WHERE record_id = @id ORDER BY sequence`,
    { id },
  );
}

test('records the user, device, time and changed fields of a write', async t => {
  const { server, employee } = await createTeam(t);
  const draft = await createDraft(employee);
  server.clock.setNow('2027-01-13T10:00:00Z');

  await patchRecord(employee, '/documents', draft, { title: 'Pine', type: draft.type }).set(
    'X-Device-Id',
    'phone',
  );

  assert.deepEqual(listAuditEvents(server, draft).at(-1), {
    action: 'update',
    fields: '{"title":"Pine"}',
    userId: employee.id,
    deviceId: 'phone',
    occurredAt: '2027-01-13T10:00:00.000Z',
  });
});

test("records a workflow's effects on its document", async t => {
  const { server, admin, approver, employee } = await createTeam(t);
  const { document, process } = await startDocumentProcess({
    admin,
    starter: employee,
    steps: [MANAGER_APPROVAL],
  });

  await runStepCommand(approver, process, 'approve');

  assert.deepEqual(
    listAuditEvents(server, document).map(event => event.action),
    ['create', 'register', 'start-workflow', 'finish-workflow'],
  );
});

test('records nothing for a refused write', async t => {
  const { server, employee } = await createTeam(t);
  const draft = await createDraft(employee);

  await patchRecord(employee, '/documents', draft, { title: '' }).expect(422);

  assert.equal(listAuditEvents(server, draft).length, 1);
});
