import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { getRecord, patchRecord } from '../support/records.js';
import {
  buildTaskStep,
  createTemplate,
  postProcess,
  startDocumentProcess,
  startProcess,
} from '../support/workflow.js';

test('activates the first step and leaves the rest waiting', async t => {
  const { admin, approver, employee } = await createTeam(t);

  const { process } = await startDocumentProcess({ admin, starter: employee });

  assert.deepEqual(
    process.steps.map(step => [step.status, step.assigneeId]),
    [
      ['active', approver.id],
      ['waiting', admin.id],
    ],
  );
});

test('registers a draft', async t => {
  const { admin, employee } = await createTeam(t);
  const draft = await createDraft(employee);

  await startProcess(employee, { template: await createTemplate(admin), document: draft });

  const { status, registerNo } = await getRecord(employee, '/documents', draft);
  assert.deepEqual([status, registerNo], ['in_workflow', 'INV/2027/1']);
});

test("locks the document's fields", async t => {
  const { admin, employee } = await createTeam(t);
  const { document } = await startDocumentProcess({ admin, starter: employee });
  const current = await getRecord(employee, '/documents', document);

  const response = await patchRecord(employee, '/documents', current, { title: 'Pine' });

  assertProblem(response, 409, 'document_in_workflow');
});

test('refuses to archive the document', async t => {
  const { admin, employee } = await createTeam(t);
  const { document } = await startDocumentProcess({ admin, starter: employee });

  const response = await employee.post(`/documents/${document.id}/archive`);

  assertProblem(response, 409, 'document_in_workflow');
});

test('refuses a second running process on one target', async t => {
  const { admin, employee } = await createTeam(t);
  const { template, document } = await startDocumentProcess({ admin, starter: employee });

  assertProblem(await postProcess(employee, { template, document }), 409, 'document_in_workflow');
});

for (const limit of [
  { active: false },
  { targetTypes: ['none'] },
  { documentTypes: ['contract'] },
]) {
  test(`refuses a template with ${JSON.stringify(limit)}`, async t => {
    const { admin, employee } = await createTeam(t);
    const document = await createDraft(employee);

    const response = await postProcess(employee, {
      template: await createTemplate(admin, limit),
      document,
    });

    assertFieldError(response, 'templateId', 'template_not_applicable');
  });
}

test('leaves a draft unregistered when its template is refused', async t => {
  const { admin, employee } = await createTeam(t);
  const template = await createTemplate(admin, { active: false });
  const document = await createDraft(employee);

  await postProcess(employee, { template, document }).expect(422);

  assert.deepEqual(await getRecord(employee, '/documents', document), document);
});

test("refuses another organisation's template", async t => {
  const { server, employee } = await createTeam(t);
  const template = await createTemplate(addTeam(server).admin);

  assertFieldError(await postProcess(employee, { template }), 'templateId', 'not_found');
});

test('refuses a starter who only reads the document', async t => {
  const { admin, approver, employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);

  assertProblem(
    await postProcess(approver, { template: await createTemplate(admin), document }),
    403,
    'forbidden',
  );
});

test('requires a title without a target', async t => {
  const { admin, employee } = await createTeam(t);

  assertFieldError(
    await postProcess(employee, { template: await createTemplate(admin), title: undefined }),
    'title',
    'required',
  );
});

test('keeps its steps when the template changes', async t => {
  const { admin, employee } = await createTeam(t);
  const { template, process } = await startDocumentProcess({ admin, starter: employee });

  await patchRecord(admin, '/templates', template, { steps: [buildTaskStep(admin)] }).expect(200);

  assert.deepEqual(await getRecord(employee, '/workflow/instances', process), process);
});

test('counts due days as local calendar days across a clock change', async t => {
  const { server, admin, employee } = await createTeam(t);
  server.clock.setNow('2027-03-27T09:00:00Z');

  const { process } = await startDocumentProcess({ admin, starter: employee });

  assert.equal(process.steps[0].dueAt, '2027-03-29T08:00:00.000Z');
});
