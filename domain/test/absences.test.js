import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resolveActingUserId, validateAbsence } from '../src/absences.js';

function buildUser(id, role, { substituteId, managerId = null } = {}) {
  return { id, role, managerId, absence: substituteId ? { substituteId, isActive: true } : null };
}

const APPROVAL = { ownerId: 'marta', isApproval: true, requesterId: 'piotr' };
const TASK_STEP = { ...APPROVAL, isApproval: false };
const MARTA = buildUser('marta', 'approver', { substituteId: 'anna', managerId: 'tomasz' });
const TOMASZ = buildUser('tomasz', 'approver');

test('follows a chain of absent substitutes', () => {
  const anna = buildUser('anna', 'approver', { substituteId: 'zofia' });
  const users = [MARTA, TOMASZ, anna, buildUser('zofia', 'approver')];
  assert.equal(resolveActingUserId(APPROVAL, users), 'zofia');
});

test('gives a task step to a substitute who is an employee', () => {
  const users = [MARTA, TOMASZ, buildUser('anna', 'employee')];
  assert.equal(resolveActingUserId(TASK_STEP, users), 'anna');
});

test('gives an approval to the manager when the substitute is an employee', () => {
  const users = [MARTA, TOMASZ, buildUser('anna', 'employee')];
  assert.equal(resolveActingUserId(APPROVAL, users), 'tomasz');
});

test('leaves a task step with its owner when the substitutes form a cycle', () => {
  const users = [MARTA, TOMASZ, buildUser('anna', 'approver', { substituteId: 'marta' })];
  assert.equal(resolveActingUserId(TASK_STEP, users), 'marta');
});

test('leaves an approval with its owner when only the requester could give it', () => {
  const users = [MARTA, buildUser('anna', 'employee'), buildUser('piotr', 'admin')];
  assert.equal(resolveActingUserId(APPROVAL, users), 'marta');
});

for (const [startDate, endDate, code] of [
  ['2027-01-20', '2027-01-19', 'last_day_before_first'],
  ['2027-01-04', '2027-01-11', 'last_day_in_past'],
]) {
  test(`rejects an absence from ${startDate} to ${endDate} with ${code}`, () => {
    const errors = validateAbsence(
      { substituteId: 'tomasz', startDate, endDate },
      { absentUserId: 'marta', activeUsers: [TOMASZ], today: '2027-01-12' },
    );
    assert.deepEqual(errors, [{ field: 'endDate', code }]);
  });
}
