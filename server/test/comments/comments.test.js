import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import {
  createComment,
  listReaderNames,
  listValues,
  patchRecord,
  postComment,
} from '../support/records.js';
import { createTemplate, startProcess } from '../support/workflow.js';

test("lists one target's comments newest first", async t => {
  const { employee, approver } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  await createComment(employee, document, { body: 'First' });
  await createComment(approver, document, { body: 'Second' });
  await createComment(employee, await createDraft(employee));

  const query = { targetType: 'document', targetId: document.id, limit: 1 };

  assert.deepEqual(await listValues(employee, '/comments', 'body', query), ['Second', 'First']);
});

test("shows a comment to its target's readers only", async t => {
  const { employee, approver, colleague } = await createTeam(t);

  const { id } = await createComment(employee, await createRegisteredDocument(employee));

  assert.deepEqual(await listReaderNames({ approver, colleague }, `/comments/${id}`), ['approver']);
});

test("shows a process's comment to its assignees", async t => {
  const { admin, employee, approver, colleague } = await createTeam(t);
  const process = await startProcess(employee, { template: await createTemplate(admin) });

  const { id } = await createComment(employee, process, { targetType: 'process' });

  assert.deepEqual(await listReaderNames({ approver, colleague }, `/comments/${id}`), ['approver']);
});

test('refuses a comment on an unreadable record', async t => {
  const { employee, colleague } = await createTeam(t);

  assertProblem(
    await postComment(colleague, await createRegisteredDocument(employee)),
    404,
    'not_found',
  );
});

for (const [body, code] of [
  [' \n', 'required'],
  ['a'.repeat(10_001), 'text_too_long'],
]) {
  test(`rejects a comment whose body is ${code}`, async t => {
    const { employee } = await createTeam(t);

    assertFieldError(
      await postComment(employee, await createDraft(employee), { body }),
      'body',
      code,
    );
  });
}

test('lets the author edit a comment', async t => {
  const { employee } = await createTeam(t);
  const comment = await createComment(employee, await createDraft(employee));

  assert.equal(
    (await patchRecord(employee, '/comments', comment, { body: 'Paid' })).body.body,
    'Paid',
  );
});

test('lets the author delete a comment', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createComment(employee, await createDraft(employee));

  await employee.delete(`/comments/${id}`).expect(204);

  assert.deepEqual(await listValues(employee, '/comments', 'id'), []);
});

test("does not let an admin change someone's comment", async t => {
  const { employee, admin } = await createTeam(t);
  const comment = await createComment(employee, await createRegisteredDocument(employee));

  assertProblem(await patchRecord(admin, '/comments', comment, { body: 'Paid' }), 403, 'forbidden');
  assertProblem(await admin.delete(`/comments/${comment.id}`), 403, 'forbidden');
});
