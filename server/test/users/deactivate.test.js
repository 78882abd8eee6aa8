import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createAccessToken } from '../support/createAccessToken.js';
import { addTeam, addUser, createTeam } from '../support/createTeam.js';
import { createRegisteredDocument } from '../support/documents.js';
import { getRecord } from '../support/records.js';
import { deactivateUser, postDeactivation } from '../support/users.js';
import {
  ADMIN_APPROVAL,
  buildTaskStep,
  createTemplate,
  MANAGER_APPROVAL,
  runStepCommand,
  startDocumentProcess,
} from '../support/workflow.js';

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

test('keeps the tokens revoked after a reactivation', async t => {
  const { server, admin, employee, colleague } = await createTeam(t);
  const accessToken = createAccessToken(server, employee);
  await deactivateUser(admin, employee, colleague);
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
  await deactivateUser(admin, employee, colleague);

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

  await deactivateUser(admin, approver, successor);

  assert.equal((await getRecord(admin, '/users', employee)).managerId, successor.id);
});

test("gives the leaver's manager a direct report who manages the successor", async t => {
  const { server, orgId, admin } = await createTeam(t);
  const leaver = addUser(server, { orgId, role: 'approver', managerId: admin.id });
  const report = addUser(server, { orgId, role: 'approver', managerId: leaver.id });
  const successor = addUser(server, { orgId, role: 'approver', managerId: report.id });

  await deactivateUser(admin, leaver, successor);

  assert.equal((await getRecord(admin, '/users', report)).managerId, admin.id);
});

test('hands an active step to the successor', async t => {
  const { admin, approver, employee, successor } = await createTeamWithSuccessor(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });

  await deactivateUser(admin, approver, successor);

  assert.equal((await getSteps(successor, process))[0].assigneeId, successor.id);
});

test("keeps the leaver in a transferred step's history", async t => {
  const { admin, approver, employee, successor } = await createTeamWithSuccessor(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });

  await deactivateUser(admin, approver, successor);

  const [step] = await getSteps(successor, process);
  assert.equal(step.reassignments[0].fromUserId, approver.id);
});

test('activates a waiting step that named the leaver for the successor', async t => {
  const { admin, approver, employee, colleague, successor } = await createTeamWithSuccessor(t);
  const steps = [MANAGER_APPROVAL, buildTaskStep(colleague)];
  const { process } = await startDocumentProcess({ admin, starter: employee, steps });
  await deactivateUser(admin, colleague, successor);

  const advanced = await runStepCommand(approver, process, 'approve');

  assert.equal(advanced.steps[1].assigneeId, successor.id);
});

test("activates a later approval of the leaver's process for their former manager", async t => {
  const { server, orgId, admin, colleague, successor: manager } = await createTeamWithSuccessor(t);
  const starter = addUser(server, { orgId, managerId: manager.id });
  const steps = [ADMIN_APPROVAL, MANAGER_APPROVAL];
  const { process } = await startDocumentProcess({ admin, starter, steps });
  await deactivateUser(admin, starter, colleague);

  const advanced = await runStepCommand(admin, process, 'approve');

  assert.equal(advanced.steps[1].assigneeId, manager.id);
});

test('leaves a finished step with the leaver', async t => {
  const { admin, approver, employee, successor } = await createTeamWithSuccessor(t);
  const steps = [MANAGER_APPROVAL, ADMIN_APPROVAL, buildTaskStep(approver)];
  const { process } = await startDocumentProcess({ admin, starter: employee, steps });
  await runStepCommand(approver, process, 'approve');

  await deactivateUser(admin, approver, successor);

  assert.equal((await getSteps(admin, process))[0].assigneeId, approver.id);
});

test('does not make the successor the approver of their own request', async t => {
  const { server, orgId, admin, approver } = await createTeam(t);
  const successor = addUser(server, { orgId, role: 'approver', managerId: approver.id });
  const { process } = await startDocumentProcess({ admin, starter: successor });

  await deactivateUser(admin, approver, successor);

  assert.equal((await getSteps(admin, process))[0].assigneeId, admin.id);
});

test('names the successor in template steps', async t => {
  const { admin, approver, successor } = await createTeamWithSuccessor(t);
  const template = await createTemplate(admin, { steps: [buildTaskStep(approver)] });

  await deactivateUser(admin, approver, successor);

  const { steps } = await getRecord(admin, '/templates', template);
  assert.equal(steps[0].assigneeUserId, successor.id);
});

test('hands owned documents to the successor', async t => {
  const { admin, employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(employee);

  await deactivateUser(admin, employee, colleague);

  assert.equal((await getRecord(colleague, '/documents', document)).ownerId, colleague.id);
});

test('hands addressed documents to the successor', async t => {
  const { admin, employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(admin, { addresseeId: employee.id });

  await deactivateUser(admin, employee, colleague);

  assert.equal((await getRecord(colleague, '/documents', document)).addresseeId, colleague.id);
});

test('lets a reactivated user use the API again', async t => {
  const { admin, employee, colleague } = await createTeam(t);
  await deactivateUser(admin, employee, colleague);

  await admin.post(`/users/${employee.id}/reactivate`).expect(200);

  assert.equal((await employee.get('/users/me')).status, 200);
});

test('reactivates a user without a manager who has left since', async t => {
  const { admin, approver, employee } = await createTeam(t);
  await deactivateUser(admin, employee, admin);
  await deactivateUser(admin, approver, admin);

  const response = await admin.post(`/users/${employee.id}/reactivate`);

  assert.equal(response.body.managerId, null);
});

test('lets only an admin reactivate a user', async t => {
  const { approver, employee } = await createTeam(t);

  assertProblem(await approver.post(`/users/${employee.id}/reactivate`), 403, 'forbidden');
});
