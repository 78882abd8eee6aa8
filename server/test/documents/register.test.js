import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertProblem } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';

test('gives a draft no register number', async t => {
  const { employee } = await createTeam(t);

  const draft = await createDraft(employee);

  assert.equal(draft.registerNo, null);
});

test('numbers each document type in its own sequence', async t => {
  const { employee } = await createTeam(t);
  await createRegisteredDocument(employee, { type: 'invoice' });
  await createRegisteredDocument(employee, { type: 'contract' });

  const invoice = await createRegisteredDocument(employee, { type: 'invoice' });

  assert.equal(invoice.registerNo, 'INV/2027/2');
});

test("takes the year from the organisation's time zone", async t => {
  const { server, employee } = await createTeam(t);
  server.clock.setNow('2026-12-31T12:00:00Z');
  await createRegisteredDocument(employee);
  server.clock.setNow('2026-12-31T23:30:00Z');

  const invoice = await createRegisteredDocument(employee);

  assert.equal(invoice.registerNo, 'INV/2027/1');
});

test('numbers each organisation in its own sequence', async t => {
  const { server, employee } = await createTeam(t);
  await createRegisteredDocument(employee);

  const invoice = await createRegisteredDocument(addTeam(server).employee);

  assert.equal(invoice.registerNo, 'INV/2027/1');
});

test('leaves no gap after a deleted draft', async t => {
  const { employee } = await createTeam(t);
  await employee.delete(`/documents/${(await createDraft(employee)).id}`).expect(204);

  assert.equal((await createRegisteredDocument(employee)).registerNo, 'INV/2027/1');
});

test('refuses to register a document twice', async t => {
  const { employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);

  assertProblem(
    await employee.post(`/documents/${document.id}/register`),
    409,
    'document_not_draft',
  );
});
