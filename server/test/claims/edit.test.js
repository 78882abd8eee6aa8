import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import {
  createClaim,
  createClaimTeam,
  postClaim,
  postClaimCommand,
  runClaimCommand,
} from '../support/claims.js';
import { uploadFile } from '../support/files.js';
import { patchRecord } from '../support/records.js';

test('leaves a company card line out of the reimbursable amount only', async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const lines = [buildLine(), buildLine({ amountGross: '60.5', paymentMethod: 'company_card' })];

  const claim = await createClaim(employee, lines);

  assert.deepEqual([claim.totalGross, claim.reimbursableAmount], ['100.50', '40.00']);
});

test("ignores the client's computed amounts", async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const totals = { totalGross: '1.00', reimbursableAmount: '999.00' };

  const claim = await createClaim(employee, [buildLine({ convertedAmount: '1.00' })], totals);

  assert.deepEqual([claim.totalGross, claim.reimbursableAmount], ['40.00', '40.00']);
});

test('rounds each foreign line before adding it', async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const fields = { amountGross: '10.10', currency: 'EUR', exchangeRate: '4.25' };

  const claim = await createClaim(employee, [buildLine(fields), buildLine(fields)]);

  assert.equal(claim.totalGross, '85.86');
});

for (const [fields, field, code] of [
  [{ amountGross: '0' }, 'amountGross', 'amount_not_positive'],
  [{ amountGross: '1,234' }, 'amountGross', 'invalid_amount'],
  [{ vatAmount: '40.01' }, 'vatAmount', 'vat_over_gross'],
  [{ currency: 'EUR' }, 'exchangeRate', 'required'],
  [{ date: '2027-02-30' }, 'date', 'invalid'],
  [{ categoryId: randomUUID() }, 'categoryId', 'not_found'],
  [{ receiptKey: randomUUID() }, 'receiptKey', 'not_found'],
  [
    { amountGross: '9999999999.99', currency: 'EUR', exchangeRate: '999999' },
    'amountGross',
    'total_too_large',
  ],
]) {
  test(`reports ${code} at the line's ${field}`, async t => {
    const { employee, buildLine } = await createClaimTeam(t);

    const response = await postClaim(employee, [buildLine(), buildLine(fields)]);

    assertFieldError(response, `lines.1.${field}`, code);
  });
}

test('rejects a total that exceeds decimal(12,2)', async t => {
  const { employee, buildLine } = await createClaimTeam(t);

  const response = await postClaim(employee, [
    buildLine({ amountGross: '9999999999.99' }),
    buildLine(),
  ]);

  assertFieldError(response, 'lines', 'total_too_large');
});

test("rejects someone else's file as a receipt", async t => {
  const { employee, colleague, buildLine } = await createClaimTeam(t);
  const { fileKey } = await uploadFile(colleague);

  const response = await postClaim(employee, [buildLine({ receiptKey: fileKey })]);

  assertFieldError(response, 'lines.0.receiptKey', 'not_found');
});

test('accepts 200 lines with receipts, sent back as they were read', async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const { fileKey } = await uploadFile(employee);
  const claim = await createClaim(
    employee,
    Array.from({ length: 200 }, () => buildLine({ receiptKey: fileKey })),
  );

  const response = await patchRecord(employee, '/expenses', claim, { lines: claim.lines });

  assert.equal(response.body.totalGross, '8000.00');
});

test('rejects a 201st line', async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const claim = await createClaim(
    employee,
    Array.from({ length: 200 }, () => buildLine()),
  );

  const response = await postClaimCommand(employee, claim, 'save-line', buildLine());

  assertFieldError(response, 'lines', 'too_many_lines');
});

test('replaces every line on PATCH', async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const claim = await createClaim(employee, [buildLine(), buildLine()]);

  const { body } = await patchRecord(employee, '/expenses', claim, {
    lines: [buildLine({ amountGross: '5' })],
  });

  assert.deepEqual(
    body.lines.map(line => line.amountGross),
    ['5.00'],
  );
});

test('replaces one line at its index', async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const firstLine = buildLine();
  const draft = await createClaim(employee, [firstLine, buildLine()]);

  const claim = await runClaimCommand(employee, draft, 'save-line', {
    ...firstLine,
    amountGross: '5',
  });

  assert.deepEqual(
    claim.lines.map(line => line.amountGross),
    ['5.00', '40.00'],
  );
});

test('removes one line', async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const draft = await createClaim(employee, [buildLine(), buildLine({ amountGross: '5' })]);

  const claim = await runClaimCommand(employee, draft, 'remove-line', {
    lineId: draft.lines[0].id,
  });

  assert.equal(claim.totalGross, '5.00');
});

test('locks a submitted claim', async t => {
  const { employee, submitClaim } = await createClaimTeam(t);

  const response = await patchRecord(employee, '/expenses', await submitClaim(), {
    title: 'Other',
  });

  assertProblem(response, 409, 'claim_locked');
});

test("forbids an admin to edit someone's rejected claim", async t => {
  const { admin, submitClaim } = await createClaimTeam(t);
  const claim = await runClaimCommand(admin, await submitClaim(), 'reject', { reason: 'No' });

  assertProblem(await patchRecord(admin, '/expenses', claim, { title: 'Other' }), 403, 'forbidden');
});

test('deletes a draft', async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const claim = await createClaim(employee, [buildLine()]);

  await employee.delete(`/expenses/${claim.id}`).expect(204);

  assertProblem(await employee.get(`/expenses/${claim.id}`), 404, 'not_found');
});

test('keeps a rejected claim from being deleted', async t => {
  const { employee, approver, submitClaim } = await createClaimTeam(t);
  const claim = await runClaimCommand(approver, await submitClaim(), 'reject', { reason: 'No' });

  assertProblem(await employee.delete(`/expenses/${claim.id}`), 409, 'claim_not_draft');
});
