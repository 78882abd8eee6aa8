import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createClaim, createClaimTeam, postCategory, runClaimCommand } from '../support/claims.js';
import { addTeam, addUser } from '../support/createTeam.js';
import { getReport, listReportRows, pickAmountFigure, sumAmounts } from '../support/reports.js';
import { updateUser } from '../support/users.js';

const PERIOD = { from: '2026-11-15', to: '2027-01-10' };
const DATES = ['2026-11-14', '2026-11-15', '2026-11-30', '2027-01-01', '2027-01-10', '2027-01-11'];

/** Two approved claims with lines on each of `DATES`. Returns the lines inside `PERIOD`. */
async function createSpending(team) {
  const taxis = (await postCategory(team.admin, { name: 'Taxis' }).expect(201)).body;
  const lines = [...DATES, ...DATES, ...DATES].map((date, index) =>
    team.buildLine({
      date,
      categoryId: index % 4 === 0 ? taxis.id : team.category.id,
      amountGross: (10.07 + index * 3.31).toFixed(2),
    }),
  );
  for (const claimLines of [lines.slice(0, 7), lines.slice(7)]) {
    await runClaimCommand(
      team.approver,
      await team.submitClaim(team.employee, claimLines),
      'approve',
    );
  }
  return lines.filter(({ date }) => date >= PERIOD.from && date <= PERIOD.to);
}

function sumLines(lines, isIncluded) {
  return sumAmounts(lines.filter(isIncluded).map(line => line.amountGross));
}

test('sums each category, the largest first', async t => {
  const team = await createClaimTeam(t);
  const lines = await createSpending(team);

  const { categories } = await getReport(team.approver, 'spending', PERIOD);

  assert.deepEqual(categories.map(pickAmountFigure), [
    sumLines(lines, line => line.categoryId === team.category.id),
    sumLines(lines, line => line.categoryId !== team.category.id),
  ]);
});

test('sums each month, including one without spending', async t => {
  const team = await createClaimTeam(t);
  const lines = await createSpending(team);

  const { months } = await getReport(team.approver, 'spending', PERIOD);

  assert.deepEqual(
    months.map(pickAmountFigure),
    ['2026-11', '2026-12', '2027-01'].map(month =>
      sumLines(lines, line => line.date.startsWith(month)),
    ),
  );
});

test('lists lines that add up to each figure', async t => {
  const team = await createClaimTeam(t);
  await createSpending(team);
  const report = await getReport(team.approver, 'spending', PERIOD);

  for (const group of [report, ...report.categories]) {
    for (const { from, to, count, amount } of [{ ...group, ...PERIOD }, ...group.months]) {
      const rows = await listReportRows(team.approver, 'spending/lines', {
        from,
        to,
        categoryId: group.id,
      });

      assert.deepEqual(sumAmounts(rows.map(row => row.amount)), { count, amount });
    }
  }
});

test('summarises the lines of one category', async t => {
  const team = await createClaimTeam(t);
  const lines = await createSpending(team);
  const categoryId = team.category.id;

  const summary = await getReport(team.approver, 'spending/lines/summary', {
    ...PERIOD,
    categoryId,
  });

  assert.deepEqual(
    pickAmountFigure(summary),
    sumLines(lines, line => line.categoryId === categoryId),
  );
});

test("lists the organisation's lines across categories, the latest first", async t => {
  const team = await createClaimTeam(t);
  const lines = await createSpending(team);

  const rows = await listReportRows(team.admin, 'spending/lines', PERIOD);

  assert.deepEqual(
    rows.map(row => row.date),
    lines
      .map(line => line.date)
      .sort()
      .reverse(),
  );
});

test("lists no line of another organisation's category", async t => {
  const { server, category, approveClaim } = await createClaimTeam(t);
  await approveClaim();

  const rows = await listReportRows(addTeam(server).admin, 'spending/lines', {
    categoryId: category.id,
  });

  assert.deepEqual(rows, []);
});

test('counts a foreign line at its converted amount', async t => {
  const { approver, employee, buildLine, submitClaim } = await createClaimTeam(t);
  const line = buildLine({ amountGross: '10.10', currency: 'EUR', exchangeRate: '4.25' });
  await runClaimCommand(approver, await submitClaim(employee, [line]), 'approve');

  assert.equal((await getReport(approver, 'spending')).amount, '42.93');
});

test('counts approved and paid claims, and no draft, submitted or rejected one', async t => {
  const { admin, approver, employee, buildLine, submitClaim, approveClaim } =
    await createClaimTeam(t);
  await createClaim(employee, [buildLine()]);
  await submitClaim();
  await runClaimCommand(approver, await submitClaim(), 'reject', { reason: 'Private' });
  await approveClaim();
  await runClaimCommand(admin, await approveClaim(), 'mark-paid');

  assert.equal((await getReport(admin, 'spending')).amount, '80.00');
});

for (const [description, role, expectedAmount] of [
  ['direct reports', 'approver', '40.00'],
  ['everyone', 'admin', '80.00'],
]) {
  test(`covers ${description} for an ${role}`, async t => {
    const team = await createClaimTeam(t);
    await team.approveClaim();
    await runClaimCommand(team.admin, await team.submitClaim(team.colleague), 'approve');

    assert.equal((await getReport(team[role], 'spending')).amount, expectedAmount);
  });
}

test('lists no line of a claim that the approver may not read', async t => {
  const { admin, approver, colleague, submitClaim } = await createClaimTeam(t);
  await runClaimCommand(admin, await submitClaim(colleague), 'approve');

  assert.deepEqual(await listReportRows(approver, 'spending/lines'), []);
});

test("reveals nothing of another organisation's claims", async t => {
  const { server, approveClaim } = await createClaimTeam(t);
  await approveClaim();

  const { amount, categories } = await getReport(addTeam(server).admin, 'spending');

  assert.deepEqual({ amount, categories }, { amount: '0.00', categories: [] });
});

test("moves a user's lines to their new manager, who may read the claim", async t => {
  const { server, orgId, admin, approver, employee, approveClaim } = await createClaimTeam(t);
  const newManager = addUser(server, { orgId, role: 'approver' });
  const claim = await approveClaim();

  await updateUser(admin, employee, { managerId: newManager.id });

  assert.deepEqual(
    {
      previousLineCount: (await listReportRows(approver, 'spending/lines')).length,
      newLineCount: (await listReportRows(newManager, 'spending/lines')).length,
      claimStatus: (await newManager.get(`/expenses/${claim.id}`)).status,
    },
    { previousLineCount: 0, newLineCount: 1, claimStatus: 200 },
  );
});

test('stops counting an approved claim that is returned to its claimant', async t => {
  const { admin, approveClaim } = await createClaimTeam(t);

  await runClaimCommand(admin, await approveClaim(), 'return', { reason: 'No receipt' });

  assert.deepEqual(await listReportRows(admin, 'spending/lines'), []);
});
