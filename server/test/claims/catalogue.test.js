import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import {
  createClaim,
  createClaimTeam,
  createRate,
  postCategory,
  postClaim,
  postRate,
  runClaimCommand,
} from '../support/claims.js';
import { patchRecord } from '../support/records.js';

for (const [path, postRecord] of [
  ['/expense-categories', client => postCategory(client, { name: 'Fuel' })],
  ['/mileage-rates', postRate],
]) {
  test(`lets only admins write ${path}`, async t => {
    const { admin, approver } = await createClaimTeam(t);
    const record = (await postRecord(admin)).body;

    assertProblem(await postRecord(approver), 403, 'forbidden');
    assertProblem(await patchRecord(approver, path, record, { active: false }), 403, 'forbidden');
    assertProblem(await approver.delete(`${path}/${record.id}`), 403, 'forbidden');
  });

  test(`deletes an unused record of ${path}`, async t => {
    const { admin } = await createClaimTeam(t);
    const record = (await postRecord(admin)).body;

    await admin.delete(`${path}/${record.id}`).expect(204);

    assertProblem(await admin.get(`${path}/${record.id}`), 404, 'not_found');
  });
}

test('rejects a second category with the same name', async t => {
  const { admin } = await createClaimTeam(t);

  assertFieldError(await postCategory(admin, { name: 'meals ' }), 'name', 'category_name_in_use');
});

for (const [path, field] of [
  ['/expense-categories', 'categoryId'],
  ['/mileage-rates', 'mileageRateId'],
]) {
  test(`archives a record of ${path} that a line uses`, async t => {
    const { admin, employee, buildMileageLine } = await createClaimTeam(t);
    const line = buildMileageLine(await createRate(admin));
    await createClaim(employee, [line]);

    const response = await admin.delete(`${path}/${line[field]}`);

    assert.equal(response.body.active, false);
  });
}

test('allows an archived category only on the line that already has it', async t => {
  const { admin, employee, category, buildLine } = await createClaimTeam(t);
  const claim = await createClaim(employee, [buildLine()]);
  await patchRecord(admin, '/expense-categories', category, { active: false }).expect(200);

  const response = await patchRecord(employee, '/expenses', claim, {
    lines: [...claim.lines, buildLine()],
  });

  assertFieldError(response, 'lines.1.categoryId', 'not_found');
});

test("prices mileage at the admin's rate, whatever the client sends", async t => {
  const { admin, employee, buildMileageLine } = await createClaimTeam(t);
  const line = buildMileageLine(await createRate(admin), { ratePerKm: '9', amountGross: '999' });

  assert.equal((await createClaim(employee, [line])).reimbursableAmount, '159.85');
});

test('submits mileage over 100.00 without a receipt', async t => {
  const { admin, employee, buildMileageLine, submitClaim } = await createClaimTeam(t);
  const line = buildMileageLine(await createRate(admin), { distanceKm: '139' });

  assert.equal((await submitClaim(employee, [line])).status, 'submitted');
});

test("keeps a saved line's rate after the admin changes it", async t => {
  const { admin, employee, buildMileageLine } = await createClaimTeam(t);
  const rate = await createRate(admin);
  const line = buildMileageLine(rate);
  const draft = await createClaim(employee, [line]);
  await patchRecord(admin, '/mileage-rates', rate, { ratePerKm: '2' }).expect(200);

  const claim = await runClaimCommand(employee, draft, 'save-line', { ...line, distanceKm: '100' });

  assert.equal(claim.totalGross, '115.00');
});

test("rejects a rate that a later one had replaced by the line's date", async t => {
  const { admin, employee, buildMileageLine } = await createClaimTeam(t);
  const oldRate = await createRate(admin);
  await createRate(admin, { ratePerKm: '1.00', validFrom: '2027-01-08' });

  const response = await postClaim(employee, [buildMileageLine(oldRate)]);

  assertFieldError(response, 'lines.0.mileageRateId', 'rate_not_in_force');
});

test('rejects a second rate for the same vehicle and start date', async t => {
  const { admin } = await createClaimTeam(t);
  await createRate(admin);

  assertFieldError(await postRate(admin), 'validFrom', 'rate_date_in_use');
});
