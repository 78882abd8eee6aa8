import assert from 'node:assert/strict';
import { test } from 'node:test';

import { AFTER_ABSENCE, createAbsenceFixture, setAbsence } from '../support/absences.js';
import { runDueWorkAt } from '../support/notifications.js';

test('names both users in the history of a document whose step went to the substitute', async t => {
  const { admin, approver, deputy, startApproval } = await createAbsenceFixture(t);
  await setAbsence(approver, deputy);
  const { targetId } = await startApproval();

  const { items } = (await admin.get(`/history/document/${targetId}`).expect(200)).body;

  const { changes } = items.find(entry => entry.action === 'substitute');
  assert.deepEqual(
    changes.map(({ newValue }) => newValue),
    [deputy.id, approver.id],
  );
});

test('reports the return of a step and of a claim as the end of the substitution', async t => {
  const { server, admin, approver, deputy, startApproval, submitClaim } =
    await createAbsenceFixture(t);
  await setAbsence(approver, deputy);
  const { targetId } = await startApproval();
  const claim = await submitClaim();

  await runDueWorkAt(server, AFTER_ABSENCE);

  for (const path of [`/history/document/${targetId}`, `/history/expense_claim/${claim.id}`]) {
    const [latestEntry] = (await admin.get(path).expect(200)).body.items;
    assert.equal(latestEntry.action, 'end-substitution');
  }
});
