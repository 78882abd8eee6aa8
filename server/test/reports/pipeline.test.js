import { STAGES } from '@parafa/domain/opportunities';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addTeam, createTeam } from '../support/createTeam.js';
import { createOpportunity } from '../support/crm.js';
import { getReport, listReportRows, pickAmountFigure, sumAmounts } from '../support/reports.js';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

async function createPipeline(owner) {
  const inputs = [...STAGES, ...STAGES, 'won', 'won', 'lead', 'lost'].map((stage, index) => ({
    stage,
    currency: index % 3 === 2 ? 'EUR' : 'PLN',
    value: (1000.01 + index * 733.37).toFixed(2),
  }));
  for (const input of inputs) await createOpportunity(owner, input);
  return inputs;
}

async function countStage(client, stage, period) {
  return (
    await listReportRows(client, 'pipeline/opportunities', { ...period, currency: 'PLN', stage })
  ).length;
}

test("sums each stage in each currency, the organisation's first", async t => {
  const { approver, employee } = await createTeam(t);
  const inputs = await createPipeline(employee);

  const { currencies } = await getReport(approver, 'pipeline');

  const sumStage = (currency, stage) =>
    sumAmounts(
      inputs
        .filter(input => input.currency === currency && input.stage === stage)
        .map(input => input.value),
    );
  assert.deepEqual(
    currencies.map(({ stages }) => stages),
    ['PLN', 'EUR'].map(currency => STAGES.map(stage => ({ stage, ...sumStage(currency, stage) }))),
  );
});

test('gives the win rate as won of won and lost', async t => {
  const { approver, employee } = await createTeam(t);
  for (const stage of ['won', 'lost', 'lost', 'lost', 'lead']) {
    await createOpportunity(employee, { stage });
  }

  assert.equal((await getReport(approver, 'pipeline')).currencies[0].winRate, 0.25);
});

test('gives no win rate when nothing was closed', async t => {
  const { approver, employee } = await createTeam(t);
  await createOpportunity(employee);

  assert.equal((await getReport(approver, 'pipeline')).currencies[0].winRate, null);
});

test('lists opportunities that add up to each figure', async t => {
  const { approver, employee } = await createTeam(t);
  await createPipeline(employee);

  for (const { currency, open, stages } of (await getReport(approver, 'pipeline')).currencies) {
    for (const { stage, ...figure } of [
      ...stages,
      { stage: ['lead', 'qualified', 'proposal'], ...open },
    ]) {
      const rows = await listReportRows(approver, 'pipeline/opportunities', { currency, stage });

      assert.deepEqual(sumAmounts(rows.map(row => row.amount)), figure);
    }
  }
});

test('summarises the opportunities of one currency in open and closed stages', async t => {
  const { approver, employee } = await createTeam(t);
  const inputs = await createPipeline(employee);
  const query = { currency: 'PLN', stage: ['lead', 'won'] };

  const summary = await getReport(approver, 'pipeline/opportunities/summary', query);

  const matches = inputs.filter(
    ({ currency, stage }) => currency === 'PLN' && query.stage.includes(stage),
  );
  assert.deepEqual(pickAmountFigure(summary), sumAmounts(matches.map(input => input.value)));
});

test("dates a win by its stage change, in the organisation's time zone", async t => {
  const { server, approver, employee } = await createTeam(t);
  const { id, updatedAt } = await createOpportunity(employee);
  server.clock.setNow('2027-01-31T23:30:00Z');

  await employee
    .patch(`/opportunities/${id}`, { baseUpdatedAt: updatedAt, stage: 'won' })
    .expect(200);

  assert.equal(await countStage(approver, 'won', JANUARY), 0);
  assert.equal(await countStage(approver, 'won', { from: '2027-02-01', to: '2027-02-01' }), 1);
});

test('counts an open opportunity from its creation on', async t => {
  const { approver, employee } = await createTeam(t);
  await createOpportunity(employee);

  assert.equal(await countStage(approver, 'lead', { from: '2026-12-01', to: '2026-12-31' }), 0);
  assert.equal(await countStage(approver, 'lead', { from: '2027-02-01', to: '2027-02-28' }), 1);
});

for (const [description, role, expectedCount] of [
  ['direct reports', 'approver', 1],
  ['everyone', 'admin', 2],
]) {
  test(`covers ${description} for an ${role}`, async t => {
    const team = await createTeam(t);
    await createOpportunity(team.employee);
    await createOpportunity(team.colleague);

    assert.equal((await getReport(team[role], 'pipeline')).currencies[0].open.count, expectedCount);
  });
}

test("reveals nothing of another organisation's opportunities", async t => {
  const { server, employee } = await createTeam(t);
  await createOpportunity(employee);

  assert.deepEqual((await getReport(addTeam(server).admin, 'pipeline')).currencies, []);
});
