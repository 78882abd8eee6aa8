import assert from 'node:assert/strict';
import { test } from 'node:test';

import { AFTER_ABSENCE, createAbsenceFixture, setAbsence } from '../support/absences.js';
import { addUser } from '../support/createTeam.js';
import { runDueWorkAt } from '../support/notifications.js';
import { updateUser } from '../support/users.js';
import { runStepCommand } from '../support/workflow.js';

/** `holder` is an approver who manages nobody, and has the approval that `approver` had. */
async function createReassignedApproval(t) {
  const fixture = await createAbsenceFixture(t);
  const { server, orgId, approver, startApproval } = fixture;
  const holder = addUser(server, { orgId, role: 'approver' });
  const process = await startApproval();
  await runStepCommand(approver, process, 'reassign', { assigneeId: holder.id });
  return { ...fixture, holder, process };
}

for (const substituteName of ['deputy', 'approver']) {
  test(`does not return an approval from the ${substituteName} to a user who was demoted while absent`, async t => {
    const fixture = await createReassignedApproval(t);
    const { server, admin, approver, holder, process, getStep } = fixture;
    await setAbsence(holder, fixture[substituteName]);

    await updateUser(admin, holder, { role: 'employee' });
    await runDueWorkAt(server, AFTER_ABSENCE);

    assert.equal((await getStep(process)).assigneeId, approver.id);
  });
}

test('keeps an approval for its absent user when their substitute is demoted', async t => {
  const { admin, deputy, holder, process, getStep } = await createReassignedApproval(t);
  await setAbsence(holder, deputy);

  await updateUser(admin, deputy, { role: 'employee' });

  const { assigneeId, absentUserId } = await getStep(process);
  assert.deepEqual({ assigneeId, absentUserId }, { assigneeId: admin.id, absentUserId: holder.id });
});
