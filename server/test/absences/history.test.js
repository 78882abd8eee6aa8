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

for (const [entity, createWork] of [
  ['document', async ({ startApproval }) => (await startApproval()).targetId],
  ['expense_claim', async ({ submitClaim }) => (await submitClaim()).id],
]) {
  test(`reports the end of a substitution in the history of the ${entity}`, async t => {
    const fixture = await createAbsenceFixture(t);
    await setAbsence(fixture.approver, fixture.deputy);
    const id = await createWork(fixture);

    await runDueWorkAt(fixture.server, AFTER_ABSENCE);

    const [latestEntry] = (await fixture.admin.get(`/history/${entity}/${id}`)).body.items;
    assert.equal(latestEntry.action, 'end-substitution');
  });
}
