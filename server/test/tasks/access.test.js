import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertProblem } from '../support/assertions.js';
import { addTeam, addUser, createTeam } from '../support/createTeam.js';
import { createRegisteredDocument } from '../support/documents.js';
import { createComment, listReaderNames, patchRecord } from '../support/records.js';
import { omitNotifications, pullChanges, pullChangesAfter } from '../support/sync.js';
import { createTask } from '../support/tasks.js';

async function createDelegatedTask(t) {
  const { server, orgId, admin, approver, employee, colleague } = await createTeam(t);
  const users = {
    admin,
    assignee: employee,
    creator: colleague,
    manager: approver,
    otherApprover: addUser(server, { orgId, role: 'approver' }),
    foreignAdmin: addTeam(server).admin,
  };
  return { users, task: await createTask(colleague, { assigneeId: employee.id }) };
}

test("shows a task to its creator, its assignee, the assignee's manager and admins", async t => {
  const { users, task } = await createDelegatedTask(t);

  const readerNames = await listReaderNames(users, `/tasks/${task.id}`);

  assert.deepEqual(readerNames, ['admin', 'assignee', 'creator', 'manager']);
});

test("shows a task's comment to the task's readers", async t => {
  const { users, task } = await createDelegatedTask(t);
  const comment = await createComment(users.manager, task, { targetType: 'task' });

  const readerNames = await listReaderNames(users, `/comments/${comment.id}`);

  assert.deepEqual(readerNames, ['admin', 'assignee', 'creator', 'manager']);
});

for (const name of ['assignee', 'manager']) {
  test(`forbids the ${name} to edit a task`, async t => {
    const { users, task } = await createDelegatedTask(t);

    assertProblem(
      await patchRecord(users[name], '/tasks', task, { title: 'Call' }),
      403,
      'forbidden',
    );
  });

  test(`forbids the ${name} to delete a task`, async t => {
    const { users, task } = await createDelegatedTask(t);

    assertProblem(await users[name].delete(`/tasks/${task.id}`), 403, 'forbidden');
  });
}

for (const command of ['complete', 'reopen']) {
  test(`forbids the assignee's manager to ${command} a task`, async t => {
    const { users, task } = await createDelegatedTask(t);

    assertProblem(await users.manager.post(`/tasks/${task.id}/${command}`), 403, 'forbidden');
  });
}

test("removes a reassigned task and its comments from the previous assignee's device", async t => {
  const { users, task } = await createDelegatedTask(t);
  const comment = await createComment(users.creator, task, { targetType: 'task' });

  const changes = await pullChangesAfter(users.assignee, () =>
    patchRecord(users.admin, '/tasks', task, { assigneeId: users.admin.id }).expect(200),
  );

  assert.deepEqual(omitNotifications(changes), [
    { entity: 'task', id: task.id, record: null },
    { entity: 'comment', id: comment.id, record: null },
  ]);
});

test('sends the assignee nothing of a related document that they may not read', async t => {
  const { employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(colleague, { title: 'Salaries' });
  await createTask(colleague, {
    assigneeId: employee.id,
    relatedType: 'document',
    relatedId: document.id,
  });

  const { changes } = await pullChanges(employee);

  assert.ok(changes.some(change => change.entity === 'task'));
  assert.doesNotMatch(JSON.stringify(changes), /Salaries/);
});
