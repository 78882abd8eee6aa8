import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createClaimTeam } from '../support/claims.js';
import { createTeam } from '../support/createTeam.js';
import { createRegisteredDocument, postSharing } from '../support/documents.js';
import { listKinds, listNotifications } from '../support/notifications.js';
import { createComment, listReaderNames } from '../support/records.js';
import { pullChanges, pullChangesAfter } from '../support/sync.js';
import { completeTask, createTask } from '../support/tasks.js';
import { updateUser } from '../support/users.js';

function filterNotificationChanges(changes) {
  return changes.filter(change => change.entity === 'notification');
}

async function assertTombstoneAfter(recipient, write) {
  const [{ id }] = await listNotifications(recipient);
  const changes = await pullChangesAfter(recipient, write);
  assert.deepEqual(filterNotificationChanges(changes), [
    { entity: 'notification', id, record: null },
  ]);
}

test('lets only the recipient read a notification', async t => {
  const { admin, approver, employee } = await createTeam(t);
  await createTask(approver, { assigneeId: employee.id });
  const [{ id }] = await listNotifications(employee);

  const names = await listReaderNames({ admin, approver, employee }, `/notifications/${id}`);

  assert.deepEqual(names, ['employee']);
});

test('syncs a notification to no other user, even as a tombstone', async t => {
  const { admin, approver, employee } = await createTeam(t);

  const changes = await pullChangesAfter(admin, () =>
    createTask(approver, { assigneeId: employee.id }),
  );

  assert.deepEqual(filterNotificationChanges(changes), []);
});

test('reveals nothing of a record that a mentioned user may not read', async t => {
  const { employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(employee, { title: 'Dismissal' });

  const changes = await pullChangesAfter(colleague, () =>
    createComment(employee, document, { mentionedUserIds: [colleague.id] }),
  );

  const responses = [changes, await pullChanges(colleague), await listNotifications(colleague)];
  assert.doesNotMatch(JSON.stringify(responses), new RegExp(`Dismissal|${document.id}|mention`));
});

test('shows a mention once the record is shared', async t => {
  const { employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  await createComment(employee, document, { mentionedUserIds: [colleague.id] });

  await postSharing(employee, document, { isSharedWithCompany: true });

  assert.deepEqual(await listKinds(colleague), ['mention']);
});

test('turns a notification into a tombstone when access ends', async t => {
  const { employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  await postSharing(employee, document, { sharedWithUserIds: [colleague.id] });

  await assertTombstoneAfter(colleague, () => postSharing(employee, document, {}));
});

test('turns a notification into a tombstone when its record is deleted', async t => {
  const { approver, employee } = await createTeam(t);
  const task = await createTask(approver, { assigneeId: employee.id });

  await assertTombstoneAfter(employee, () => approver.delete(`/tasks/${task.id}`));
});

test('turns a notification into a tombstone when its comment is deleted', async t => {
  const { approver, employee } = await createTeam(t);
  const comment = await createComment(approver, await createRegisteredDocument(employee));

  await assertTombstoneAfter(employee, () => approver.delete(`/comments/${comment.id}`));
});

test('hides a notification from a manager whose report has moved to another', async t => {
  const { admin, approver, employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  await createComment(employee, document, { mentionedUserIds: [approver.id] });

  await updateUser(admin, employee, { managerId: admin.id });

  assert.deepEqual(await listKinds(approver), []);
});

/** The employee has three notifications, which are returned newest first. */
async function createInbox(t) {
  const team = await createTeam(t);
  for (const title of ['First', 'Second', 'Third']) {
    await createTask(team.approver, { title, assigneeId: team.employee.id });
  }
  return { ...team, notifications: await listNotifications(team.employee) };
}

async function listUnreadTitles(client) {
  const notifications = await listNotifications(client, { isUnread: true });
  return notifications.map(notification => notification.targetTitle);
}

test('marks one notification as read', async t => {
  const { employee, notifications } = await createInbox(t);

  await employee.post(`/notifications/${notifications[1].id}/read`).expect(200);

  assert.deepEqual(await listUnreadTitles(employee), ['Third', 'First']);
});

test('marks all as read, except those that arrived later', async t => {
  const { employee, notifications } = await createInbox(t);

  await employee.post(`/notifications/${notifications[1].id}/read-all`).expect(200);

  assert.deepEqual(await listUnreadTitles(employee), ['Third']);
});

test('lets nobody mark another user’s notifications', async t => {
  const { admin, employee, notifications } = await createInbox(t);

  const response = await admin.post(`/notifications/${notifications[0].id}/read-all`);

  assert.equal(response.body, null);
  assert.deepEqual(await listNotifications(employee), notifications);
});

test('marks a notification as read when its recipient acts on the record', async t => {
  const { employee, notifications } = await createInbox(t);

  await completeTask(employee, { id: notifications[0].targetId });

  assert.deepEqual(await listUnreadTitles(employee), ['Second', 'First']);
});

test("syncs a notification again when its target's title changes", async t => {
  const { approver, employee } = await createTeam(t);
  const task = await createTask(approver, { assigneeId: employee.id });

  const changes = await pullChangesAfter(employee, () =>
    approver
      .patch(`/tasks/${task.id}`, { title: 'Renamed', baseUpdatedAt: task.updatedAt })
      .expect(200),
  );

  assert.equal(filterNotificationChanges(changes)[0].record.targetTitle, 'Renamed');
});

test("leaves a claim's request unread when another user's task has the claim's id", async t => {
  const { approver, employee, colleague, submitClaim } = await createClaimTeam(t);
  const claim = await submitClaim(employee);

  await createTask(colleague, { id: claim.id });

  assert.deepEqual(await listKinds(approver, { isUnread: true }), ['claim_assigned']);
});
