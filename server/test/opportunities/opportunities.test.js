import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { createOpportunity, postOpportunity } from '../support/crm.js';
import { listValues, patchRecord } from '../support/records.js';

for (const [description, field, expected] of [
  ['starts as a lead', 'stage', 'lead'],
  ["takes the organisation's currency", 'currency', 'PLN'],
  ['stores the value with two decimals', 'value', '100.50'],
]) {
  test(description, async t => {
    const { employee } = await createTeam(t);

    const opportunity = await createOpportunity(employee, { value: '100.5' });

    assert.equal(opportunity[field], expected);
  });
}

for (const [field, input, code] of [
  ['title', '', 'required'],
  ['value', '', 'required'],
  ['value', '1,234', 'invalid_amount'],
  ['value', '-1.00', 'negative_amount'],
  ['currency', 'zł', 'invalid_currency'],
]) {
  test(`rejects the ${field} "${input}"`, async t => {
    const { employee } = await createTeam(t);

    assertFieldError(await postOpportunity(employee, { [field]: input }), field, code);
  });
}

for (const [role, status] of [
  ['employee', 200],
  ['approver', 200],
  ['admin', 200],
  ['colleague', 403],
]) {
  test(`answers ${status} when the ${role} changes the employee's opportunity`, async t => {
    const team = await createTeam(t);
    const opportunity = await createOpportunity(team.employee);

    const response = await patchRecord(team[role], '/opportunities', opportunity, { stage: 'won' });

    assert.equal(response.status, status);
  });
}

for (const [role, stage, nextStage, status] of [
  ['employee', 'won', 'proposal', 403],
  ['employee', 'lost', 'won', 403],
  ['approver', 'lost', 'lead', 403],
  ['admin', 'won', 'proposal', 200],
]) {
  test(`answers ${status} when the ${role} moves a ${stage} opportunity to ${nextStage}`, async t => {
    const team = await createTeam(t);
    const opportunity = await createOpportunity(team.employee, { stage });

    const response = await patchRecord(team[role], '/opportunities', opportunity, {
      stage: nextStage,
    });

    assert.equal(response.status, status);
  });
}

test('records who changed the stage', async t => {
  const { employee, approver } = await createTeam(t);
  const opportunity = await createOpportunity(employee);

  const { body } = await patchRecord(approver, '/opportunities', opportunity, {
    stage: 'proposal',
  });

  assert.deepEqual(
    body.stageChanges.map(({ stage, userId }) => [stage, userId]),
    [
      ['lead', employee.id],
      ['proposal', approver.id],
    ],
  );
});

test('lists only open opportunities with isOpen', async t => {
  const { employee, colleague } = await createTeam(t);
  const { id } = await createOpportunity(employee);
  await createOpportunity(employee, { stage: 'lost' });

  assert.deepEqual(await listValues(colleague, '/opportunities', 'id', { isOpen: true }), [id]);
});

test('deletes an open opportunity', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createOpportunity(employee);

  await employee.delete(`/opportunities/${id}`).expect(204);

  assertProblem(await employee.get(`/opportunities/${id}`), 404, 'not_found');
});

test('does not let its owner delete a lost opportunity', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createOpportunity(employee, { stage: 'lost' });

  assertProblem(await employee.delete(`/opportunities/${id}`), 403, 'forbidden');
});
