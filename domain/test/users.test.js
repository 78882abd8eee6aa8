import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildUser, checkPassword, validateUser } from '../src/users.js';

function createUser(id, fields) {
  const input = { id, displayName: 'Anna Nowak', email: 'anna@example.com', ...fields };
  return buildUser(input, { now: '2027-01-12T09:00:00.000Z' });
}

test('requires a name and an e-mail', () => {
  assert.deepEqual(validateUser(createUser('a', { displayName: ' ', email: '' }), []), [
    { field: 'displayName', code: 'required' },
    { field: 'email', code: 'required' },
  ]);
});

test('rejects a user as their own manager', () => {
  const user = createUser('a', { role: 'approver' });

  const errors = validateUser({ ...user, managerId: 'a' }, [user]);

  assert.deepEqual(errors, [{ field: 'managerId', code: 'manager_cycle' }]);
});

test('rejects a manager cycle of three users', () => {
  const users = [
    createUser('a', { role: 'approver' }),
    createUser('b', { role: 'approver', managerId: 'a' }),
    createUser('c', { role: 'approver', managerId: 'b' }),
  ];

  const errors = validateUser({ ...users[0], managerId: 'c' }, users);

  assert.deepEqual(errors, [{ field: 'managerId', code: 'manager_cycle' }]);
});

for (const [length, expectedCode] of [
  [11, 'password_too_short'],
  [12, null],
  [128, null],
  [129, 'password_too_long'],
]) {
  test(`a password of ${length} characters gives ${expectedCode ?? 'no error'}`, () => {
    assert.equal(checkPassword('ż'.repeat(length)), expectedCode);
  });
}
