import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertProblem } from '../support/assertions.js';
import { createClaimTeam, postClaimCommand, runClaimCommand } from '../support/claims.js';
import { addAccountant, createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { listValues, patchRecord } from '../support/records.js';
import { TEST_START_TIME } from '../support/startTestServer.js';

function postCommand(client, document, action, body = {}) {
  return client.post(`/documents/${document.id}/${action}`, body);
}

async function createPaidInvoice({ admin, employee }, fields) {
  const invoice = await createRegisteredDocument(employee, fields);
  return (await postCommand(admin, invoice, 'mark-paid').expect(200)).body;
}

test('records who marked an invoice as paid, and when', async t => {
  const team = await createTeam(t);
  const accountant = addAccountant(team);
  const invoice = await createRegisteredDocument(team.employee);

  const { paidAt, paidBy } = (await postCommand(accountant, invoice, 'mark-paid')).body;

  assert.deepEqual({ paidAt, paidBy }, { paidAt: TEST_START_TIME, paidBy: accountant.id });
});

test('keeps the status of a paid invoice', async t => {
  const invoice = await createPaidInvoice(await createTeam(t));

  assert.equal(invoice.status, 'registered');
});

test("undoes an invoice's payment", async t => {
  const team = await createTeam(t);

  const { body } = await postCommand(
    addAccountant(team),
    await createPaidInvoice(team),
    'mark-unpaid',
  );

  assert.deepEqual([body.paidAt, body.paidBy], [null, null]);
});

test("rejects a change of a paid invoice's amount", async t => {
  const team = await createTeam(t);
  const invoice = await createPaidInvoice(team, { amountGross: '100.00' });

  const { body } = await patchRecord(team.employee, '/documents', invoice, {
    amountGross: '900.00',
  }).expect(422);

  assert.deepEqual(body.errors, [{ field: 'amountGross', code: 'fixed_by_payment' }]);
});

test('accepts an amount for an invoice that was paid without one', async t => {
  const team = await createTeam(t);
  const invoice = await createPaidInvoice(team, { amountGross: null });

  const { body } = await patchRecord(team.employee, '/documents', invoice, {
    amountGross: '900.00',
  });

  assert.equal(body.amountGross, '900.00');
});

test('rejects a second payment of an invoice', async t => {
  const team = await createTeam(t);

  assertProblem(
    await postCommand(team.admin, await createPaidInvoice(team), 'mark-paid'),
    409,
    'invoice_paid',
  );
});

test('rejects undoing a payment that was never marked', async t => {
  const { admin } = await createTeam(t);

  assertProblem(
    await postCommand(admin, await createRegisteredDocument(admin), 'mark-unpaid'),
    409,
    'invoice_not_paid',
  );
});

test('rejects a payment when the invoice changed after the payer read it', async t => {
  const { admin, employee } = await createTeam(t);
  const invoice = await createRegisteredDocument(employee);
  await patchRecord(employee, '/documents', invoice, { amountGross: '900.00' }).expect(200);

  const response = await postCommand(admin, invoice, 'mark-paid', {
    baseUpdatedAt: invoice.updatedAt,
  });

  assertProblem(response, 409, 'conflict');
});

for (const [description, role, createDocument] of [
  ['their own invoice', 'employee', createRegisteredDocument],
  ['a draft', 'admin', createDraft],
  ['a contract', 'admin', client => createRegisteredDocument(client, { type: 'contract' })],
]) {
  test(`forbids an ${role} to mark ${description} as paid`, async t => {
    const client = (await createTeam(t))[role];

    assertProblem(
      await postCommand(client, await createDocument(client), 'mark-paid'),
      403,
      'forbidden',
    );
  });
}

test('forbids an accountant to edit an invoice of someone else', async t => {
  const team = await createTeam(t);
  const invoice = await createRegisteredDocument(team.employee);

  assertProblem(
    await patchRecord(addAccountant(team), '/documents', invoice, { title: 'Changed' }),
    403,
    'forbidden',
  );
});

test('leaves paid and archived invoices out of the unpaid ones', async t => {
  const team = await createTeam(t);
  const unpaid = await createRegisteredDocument(team.employee);
  await createPaidInvoice(team);
  await postCommand(team.employee, await createRegisteredDocument(team.employee), 'archive');

  assert.deepEqual(
    await listValues(addAccountant(team), '/documents', 'id', { isUnpaidInvoice: true }),
    [unpaid.id],
  );
});

test('pages unpaid invoices by due date, with the undated ones last', async t => {
  const { admin } = await createTeam(t);
  for (const dueDate of ['2026-11-02', null, '2027-03-01', '2027-01-20']) {
    await createRegisteredDocument(admin, { dueDate });
  }
  const query = { isUnpaidInvoice: true, limit: 2 };

  const { body: firstPage } = await admin.get('/documents', query);
  const { body: lastPage } = await admin.get('/documents', {
    ...query,
    cursor: firstPage.nextCursor,
  });

  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(invoice => invoice.dueDate),
    ['2026-11-02', '2027-01-20', '2027-03-01', null],
  );
});

test('lets an accountant mark a claim as paid', async t => {
  const team = await createClaimTeam(t);

  const claim = await runClaimCommand(addAccountant(team), await team.approveClaim(), 'mark-paid');

  assert.equal(claim.status, 'paid');
});

test('forbids an accountant to return a claim', async t => {
  const team = await createClaimTeam(t);

  const response = await postClaimCommand(
    addAccountant(team),
    await team.approveClaim(),
    'return',
    { reason: 'Wrong date' },
  );

  assertProblem(response, 403, 'forbidden');
});

test('forbids an accountant to mark their own claim as paid while an admin can', async t => {
  const team = await createClaimTeam(t);
  const accountant = addAccountant(team);
  const claim = await runClaimCommand(team.admin, await team.submitClaim(accountant), 'approve');

  assertProblem(await postClaimCommand(accountant, claim, 'mark-paid'), 403, 'forbidden');
});

test('forbids an admin to mark their own claim as paid while an accountant can', async t => {
  const team = await createClaimTeam(t);
  addAccountant(team);
  const claim = await runClaimCommand(team.admin, await team.submitClaim(team.admin), 'approve');

  assertProblem(await postClaimCommand(team.admin, claim, 'mark-paid'), 403, 'forbidden');
});

test('lets the only person with finance access mark their own claim as paid', async t => {
  const { admin, submitClaim } = await createClaimTeam(t);
  const claim = await runClaimCommand(admin, await submitClaim(admin), 'approve');

  assert.equal((await runClaimCommand(admin, claim, 'mark-paid')).status, 'paid');
});

test('counts unpaid and overdue invoices', async t => {
  const team = await createTeam(t);
  await createPaidInvoice(team, { dueDate: '2027-01-01' });
  for (const dueDate of ['2027-01-09', '2027-01-10', null]) {
    await createRegisteredDocument(team.employee, { dueDate });
  }

  const { body } = await addAccountant(team).get('/invoices/unpaid-counts', {
    today: '2027-01-10',
  });

  assert.deepEqual(body, { unpaidCount: 3, overdueCount: 1 });
});

test('counts no unpaid invoice that the user may not read', async t => {
  const { admin, employee } = await createTeam(t);
  await createRegisteredDocument(admin);

  const { body } = await employee.get('/invoices/unpaid-counts', { today: '2027-01-10' });

  assert.equal(body.unpaidCount, 0);
});
