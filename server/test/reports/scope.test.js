import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { getReport } from '../support/reports.js';

for (const path of [
  'spending',
  'spending/lines',
  'pipeline',
  'pipeline/opportunities?currency=PLN',
  'workflow',
  'workflow/steps?state=overdue',
]) {
  test(`forbids /reports/${path} to an employee`, async t => {
    const { employee } = await createTeam(t);

    assertProblem(await employee.get(`/reports/${path}`), 403, 'forbidden');
  });
}

test("resolves a preset in the organisation's time zone", async t => {
  const { server, admin } = await createTeam(t);
  server.clock.setNow('2027-01-31T23:30:00Z');

  const { period } = await getReport(admin, 'spending', { preset: 'this_month' });

  assert.deepEqual(period, { from: '2027-02-01', to: '2027-02-01' });
});

test('rejects a period that ends before it starts', async t => {
  const { admin } = await createTeam(t);

  const response = await admin.get('/reports/spending', { from: '2027-01-02', to: '2027-01-01' });

  assertFieldError(response, 'to', 'period_reversed');
});

test('rejects a malformed cursor', async t => {
  const { admin } = await createTeam(t);

  assertFieldError(
    await admin.get('/reports/spending/lines', { cursor: 'x' }),
    'cursor',
    'invalid',
  );
});
