import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createClaim, createClaimTeam, runClaimCommand } from '../support/claims.js';
import { uploadFile } from '../support/files.js';
import { createComment, getRecord, listReaderNames, listValues } from '../support/records.js';
import { omitNotifications, pullChanges, pullChangesAfter } from '../support/sync.js';

const SUBMITTED_CLAIM_READERS = ['admin', 'approver', 'employee'];

function listReaders({ admin, approver, employee, colleague }, path) {
  return listReaderNames({ admin, approver, employee, colleague }, path);
}

async function getDuplicateReason(client, claim) {
  return (await getRecord(client, '/expenses', claim)).lines[0].duplicateReason;
}

test('shows a draft to its claimant alone', async t => {
  const team = await createClaimTeam(t);
  const claim = await createClaim(team.employee);

  assert.deepEqual(await listReaders(team, `/expenses/${claim.id}`), ['employee']);
});

test('shows a submitted claim to the claimant, the manager and admins', async t => {
  const team = await createClaimTeam(t);

  const claim = await team.submitClaim();

  assert.deepEqual(await listReaders(team, `/expenses/${claim.id}`), SUBMITTED_CLAIM_READERS);
});

test("shows a receipt to its claim's readers", async t => {
  const team = await createClaimTeam(t);
  const { fileKey } = await uploadFile(team.employee);

  await team.submitClaim(team.employee, [team.buildLine({ receiptKey: fileKey })]);

  assert.deepEqual(await listReaders(team, `/files/${fileKey}`), SUBMITTED_CLAIM_READERS);
});

test("shows a comment to its claim's readers", async t => {
  const team = await createClaimTeam(t);
  const claim = await team.submitClaim();

  const comment = await createComment(team.approver, claim, { targetType: 'expense_claim' });

  assert.deepEqual(await listReaders(team, `/comments/${comment.id}`), SUBMITTED_CLAIM_READERS);
});

test("removes a withdrawn claim from the approver's devices", async t => {
  const { employee, approver, submitClaim } = await createClaimTeam(t);
  const claim = await submitClaim();

  const changes = await pullChangesAfter(approver, () =>
    runClaimCommand(employee, claim, 'withdraw'),
  );

  assert.deepEqual(omitNotifications(changes), [
    { entity: 'expense_claim', id: claim.id, record: null },
  ]);
});

test('puts a waiting claim and its comments before recent claims in a snapshot', async t => {
  const { employee, approver, submitClaim } = await createClaimTeam(t);
  const claim = await submitClaim();
  const comment = await createComment(employee, claim, { targetType: 'expense_claim' });
  await createClaim(approver);

  const { changes } = await pullChanges(approver);

  const claimIndex = changes.findIndex(change => change.entity === 'expense_claim');
  assert.deepEqual([changes[claimIndex].id, changes[claimIndex + 1].id], [claim.id, comment.id]);
});

for (const [filterName, field] of [
  ['claimantId', 'userId'],
  ['approverId', 'approverId'],
  ['status', 'status'],
]) {
  test(`filters claims by ${filterName}`, async t => {
    const { admin, colleague, submitClaim, approveClaim } = await createClaimTeam(t);
    const claim = await approveClaim();
    await submitClaim(colleague);

    const ids = await listValues(admin, '/expenses', 'id', { [filterName]: claim[field] });

    assert.deepEqual(ids, [claim.id]);
  });
}

test("finds a claim by a line's description", async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const claim = await createClaim(employee, [buildLine({ description: 'Hotel w Łodzi' })]);
  await createClaim(employee, [buildLine()]);

  assert.deepEqual(await listValues(employee, '/expenses', 'id', { q: 'lodzi' }), [claim.id]);
});

test('marks both lines that have the same date, amount and currency', async t => {
  const { approver, submitClaim } = await createClaimTeam(t);
  const claims = [await submitClaim(), await submitClaim()];

  for (const claim of claims) {
    assert.equal(await getDuplicateReason(approver, claim), 'same_amount');
  }
});

test('marks a receipt that was uploaded twice', async t => {
  const { employee, buildLine, submitClaim } = await createClaimTeam(t);
  const [firstFile, secondFile] = [await uploadFile(employee), await uploadFile(employee)];
  await submitClaim(employee, [buildLine({ receiptKey: firstFile.fileKey })]);

  const claim = await createClaim(employee, [
    buildLine({ amountGross: '5', receiptKey: secondFile.fileKey }),
  ]);

  assert.equal(claim.lines[0].duplicateReason, 'same_receipt');
});

test("reveals no draft through a mark on the approver's claim", async t => {
  const { employee, approver, buildLine, submitClaim } = await createClaimTeam(t);
  const claim = await submitClaim();
  await createClaim(employee, [buildLine()]);

  assert.equal(await getDuplicateReason(approver, claim), null);
});

test("does not compare with another person's lines", async t => {
  const { colleague, submitClaim } = await createClaimTeam(t);
  await submitClaim(colleague);

  assert.equal((await submitClaim()).lines[0].duplicateReason, null);
});

test('sends the earlier claim again when a later one gives it a mark', async t => {
  const { approver, submitClaim } = await createClaimTeam(t);
  const earlierClaim = await submitClaim();

  const changes = await pullChangesAfter(approver, () => submitClaim());

  const { record } = changes.find(change => change.id === earlierClaim.id);
  assert.equal(record.lines[0].duplicateReason, 'same_amount');
});
