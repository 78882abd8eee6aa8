import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkNewAssignee, resolveAssigneeId } from '../src/assignees.js';
import { ROLES } from '../src/users.js';
import { assertProperty } from './support/assertProperty.js';

const USERS = [
  { id: 'admin', role: 'admin', managerId: null },
  { id: 'firstApprover', role: 'approver', managerId: null },
  { id: 'manager', role: 'approver', managerId: null },
  { id: 'colleague', role: 'employee', managerId: null },
  { id: 'report', role: 'employee', managerId: 'manager' },
];

function resolveFor(starterId, step, users = USERS) {
  return resolveAssigneeId(
    { kind: 'approval', ...step },
    { startedBy: starterId, requesterId: starterId },
    users,
  );
}

for (const [description, starterId, step, expectedId] of [
  ["the approver role to the starter's manager", 'report', { assigneeRole: 'approver' }, 'manager'],
  [
    'the approver role to the first approver without a manager',
    'colleague',
    { assigneeRole: 'approver' },
    'firstApprover',
  ],
  ['another role to its first user', 'report', { assigneeRole: 'employee' }, 'colleague'],
  ["an inactive user's step to an admin", 'report', { assigneeUserId: 'inactive' }, 'admin'],
  [
    "the requester's own approval to their manager",
    'report',
    { assigneeUserId: 'report' },
    'manager',
  ],
  [
    "the requester's own task to them",
    'report',
    { kind: 'task', assigneeUserId: 'report' },
    'report',
  ],
  ["the only admin's own approval to them", 'admin', { assigneeRole: 'admin' }, 'admin'],
]) {
  test(`routes ${description}`, () => {
    assert.equal(resolveFor(starterId, step), expectedId);
  });
}

test('routes a role that nobody holds to an admin', () => {
  const users = USERS.filter(user => user.role !== 'approver');

  assert.equal(resolveFor('report', { assigneeRole: 'approver' }, users), 'admin');
});

test('never routes an approval to the requester while there is another admin', () => {
  const users = [...USERS, { id: 'secondAdmin', role: 'admin', managerId: null }];
  const userIds = fc.constantFrom(...users.map(user => user.id));
  const steps = fc.oneof(
    fc.record({ assigneeRole: fc.constantFrom(...ROLES) }),
    fc.record({ assigneeUserId: userIds }),
  );
  const userOrders = fc.shuffledSubarray(users, { minLength: users.length });

  assertProperty(userIds, steps, userOrders, (starterId, step, orderedUsers) =>
    assert.notEqual(resolveFor(starterId, step, orderedUsers), starterId),
  );
});

test('refuses an inactive user as the new assignee', () => {
  assert.equal(checkNewAssignee({ id: 'jan', active: false }, { kind: 'task' }, {}), 'not_found');
});
