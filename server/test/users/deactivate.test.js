import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';

import { startSession } from '../../src/modules/auth/tokens.js';
import { assertFieldError, assertProblem } from '../support/assertions.js';
import { addTeam, addUser, createTeam } from '../support/createTeam.js';
import { createRegisteredDocument } from '../support/documents.js';
import { getRecord } from '../support/records.js';
import {
  ADMIN_APPROVAL,
  buildTaskStep,
  createTemplate,
  MANAGER_APPROVAL,
  runStepCommand,
  startDocumentProcess,
} from '../support/workflow.js';

function postDeactivation(client, leaver, successor) {
  return client.post(`/users/${leaver.id}/deactivate`, { successorId: successor.id });
}

async function createTeamWithSuccessor(t) {
  const team = await createTeam(t);
  return { ...team, successor: addUser(team.server, { orgId: team.orgId, role: 'approver' }) };
}

async function getSteps(client, process) {
  return (await getRecord(client, '/workflow/instances', process)).steps;
}

test('lets only an admin deactivate a user', async t => {
  const { approver, employee } = await createTeam(t);

  assertProblem(await postDeactivation(approver, employee, approver), 403, 'forbidden');
});

test('revokes the tokens for good', async t => {
  const { server, admin, employee, colleague } = await createTeam(t);
  const { accessToken } = startSession(server.database, employee.id, server.clock.now());
  await postDeactivation(admin, employee, colleague).expect(200);
  await admin.post(`/users/${employee.id}/reactivate`).expect(200);

  const response = await supertest(server.url)
    .get('/users/me')
    .auth(accessToken, { type: 'bearer' });

  assert.equal(response.status, 401);
});

test('does not deactivate the last admin', async t => {
  const { admin, approver } = await createTeam(t);

  assertProblem(await postDeactivation(admin, admin, approver), 409, 'last_admin');
});

test('does not deactivate a user twice', async t => {
  const { admin, employee, colleague } = await createTeam(t);
  await postDeactivation(admin, employee, colleague).expect(200);

  assertProblem(await postDeactivation(admin, employee, colleague), 409, 'user_inactive');
});

test('rejects the leaver as their own successor', async t => {
  const { admin, employee } = await createTeam(t);

  const response = await postDeactivation(admin, employee, employee);

  assertFieldError(response, 'successorId', 'successor_is_leaver');
});

test('rejects a successor from another organisation', async t => {
  const { server, admin, employee } = await createTeam(t);

  const response = await postDeactivation(admin, employee, addTeam(server).admin);

  assertFieldError(response, 'successorId', 'not_found');
});

test("rejects an employee as a manager's successor", async t => {
  const { admin, approver, colleague } = await createTeam(t);

  const response = await postDeactivation(admin, approver, colleague);

  assertFieldError(response, 'successorId', 'successor_cannot_manage');
});

test('hands direct reports to the successor', async t => {
  const { admin, approver, employee, successor } = await createTeamWithSuccessor(t);

  await postDeactivation(admin, approver, successor).expect(200);

  assert.equal((await getRecord(admin, '/users', employee)).managerId, successor.id);
});

test("gives the leaver's manager a direct report who manages the successor", async t => {
  const { server, orgId, admin } = await createTeam(t);
  const leaver = addUser(server, { orgId, role: 'approver', managerId: admin.id });
  const report = addUser(server, { orgId, role: 'approver', managerId: leaver.id });
  const successor = addUser(server, { orgId, role: 'approver', managerId: report.id });

  await postDeactivation(admin, leaver, successor).expect(200);

  assert.equal((await getRecord(admin, '/users', report)).managerId, admin.id);
});

test('hands an active step to the successor and keeps the leaver in its history', async t => {
  const { admin, approver, employee, successor } = await createTeamWithSuccessor(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });

  await postDeactivation(admin, approver, successor).expect(200);

  const [step] = await getSteps(successor, process);
  assert.equal(step.assigneeId, successor.id);
  assert.equal(step.reassignments[0].fromUserId, approver.id);
});

test('activates a waiting step that named the leaver for the successor', async t => {
  const { admin, approver, employee, colleague, successor } = await createTeamWithSuccessor(t);
  const steps = [MANAGER_APPROVAL, buildTaskStep(colleague)];
  const { process } = await startDocumentProcess({ admin, starter: employee, steps });
  await postDeactivation(admin, colleague, successor).expect(200);

  const advanced = await runStepCommand(approver, process, 'approve');

  assert.equal(advanced.steps[1].assigneeId, successor.id);
});

test("activates a later approval of the leaver's process for their former manager", async t => {
  const { server, orgId, admin, colleague, successor: manager } = await createTeamWithSuccessor(t);
  const starter = addUser(server, { orgId, managerId: manager.id });
  const steps = [ADMIN_APPROVAL, MANAGER_APPROVAL];
  const { process } = await startDocumentProcess({ admin, starter, steps });
  await postDeactivation(admin, starter, colleague).expect(200);

  const advanced = await runStepCommand(admin, process, 'approve');

  assert.equal(advanced.steps[1].assigneeId, manager.id);
});

test('leaves a finished step with the leaver', async t => {
  const { admin, approver, employee, successor } = await createTeamWithSuccessor(t);
  const steps = [MANAGER_APPROVAL, ADMIN_APPROVAL, buildTaskStep(approver)];
  const { process } = await startDocumentProcess({ admin, starter: employee, steps });
  await runStepCommand(approver, process, 'approve');

  await postDeactivation(admin, approver, successor).expect(200);

  assert.equal((await getSteps(admin, process))[0].assigneeId, approver.id);
});

test('does not make the successor the approver of their own request', async t => {
  const { server, orgId, admin, approver } = await createTeam(t);
  const successor = addUser(server, { orgId, role: 'approver', managerId: approver.id });
  const { process } = await startDocumentProcess({ admin, starter: successor });

  await postDeactivation(admin, approver, successor).expect(200);

  assert.equal((await getSteps(admin, process))[0].assigneeId, admin.id);
});

test('names the successor in template steps', async t => {
  const { admin, approver, successor } = await createTeamWithSuccessor(t);
  const template = await createTemplate(admin, { steps: [buildTaskStep(approver)] });

  await postDeactivation(admin, approver, successor).expect(200);

  const { steps } = await getRecord(admin, '/templates', template);
  assert.equal(steps[0].assigneeUserId, successor.id);
});

test('hands owned documents to the successor', async t => {
  const { admin, employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(employee);

  await postDeactivation(admin, employee, colleague).expect(200);

  assert.equal((await getRecord(colleague, '/documents', document)).ownerId, colleague.id);
});

test('hands addressed documents to the successor', async t => {
  const { admin, employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(admin, { addresseeId: employee.id });

  await postDeactivation(admin, employee, colleague).expect(200);

  assert.equal((await getRecord(colleague, '/documents', document)).addresseeId, colleague.id);
});

test('lets a reactivated user use the API again', async t => {
  const { admin, employee, colleague } = await createTeam(t);
  await postDeactivation(admin, employee, colleague).expect(200);

  await admin.post(`/users/${employee.id}/reactivate`).expect(200);

  assert.equal((await employee.get('/users/me')).status, 200);
});

test('reactivates a user without a manager who has left since', async t => {
  const { admin, approver, employee } = await createTeam(t);
  await postDeactivation(admin, employee, admin).expect(200);
  await postDeactivation(admin, approver, admin).expect(200);

  const response = await admin.post(`/users/${employee.id}/reactivate`);

  assert.equal(response.body.managerId, null);
});

test('lets only an admin reactivate a user', async t => {
  const { approver, employee } = await createTeam(t);

  assertProblem(await approver.post(`/users/${employee.id}/reactivate`), 403, 'forbidden');
});
