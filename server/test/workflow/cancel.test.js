import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { getRecord } from '../support/records.js';
import { postCancellation, runStepCommand, startDocumentProcess } from '../support/workflow.js';

for (const [description, memberName] of [
  ['the starter', 'employee'],
  ['an admin', 'admin'],
]) {
  test(`lets ${description} cancel`, async t => {
    const team = await createTeam(t);
    const { process } = await startDocumentProcess({ admin: team.admin, starter: team.employee });

    const { body } = await postCancellation(team[memberName], process);

    assert.deepEqual(
      [body.status, body.cancelledBy, body.cancelReason],
      ['cancelled', team[memberName].id, 'Duplicate'],
    );
  });
}

test('returns the document to its earlier status despite a given approval', async t => {
  const { admin, approver, employee } = await createTeam(t);
  const { process, document } = await startDocumentProcess({ admin, starter: employee });
  await runStepCommand(approver, process, 'approve');

  await postCancellation(employee, process).expect(200);

  assert.equal((await getRecord(employee, '/documents', document)).status, 'registered');
});

test('does not let an assignee cancel', async t => {
  const { admin, approver, employee } = await createTeam(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });

  assertProblem(await postCancellation(approver, process), 403, 'forbidden');
});

test('requires a reason', async t => {
  const { admin, employee } = await createTeam(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });

  assertFieldError(await postCancellation(employee, process, ' '), 'reason', 'required');
});

test('refuses to cancel a finished process', async t => {
  const { admin, employee } = await createTeam(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });
  await postCancellation(employee, process);

  assertProblem(await postCancellation(employee, process), 409, 'process_not_running');
});
