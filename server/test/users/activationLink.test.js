import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addTeam, createTeam } from '../support/createTeam.js';
import { PASSWORD, postForm } from '../support/signIn.js';

test('gives a link at the public URL', async t => {
  const { admin, employee } = await createTeam(t);

  const response = await admin.post(`/users/${employee.id}/activation-link`);

  assert.match(response.body.url, /^https:\/\/parafa\.example\.com\/auth\/activate\?token=/);
});

test('marks the user as activated once the link is used', async t => {
  const { server, admin, employee } = await createTeam(t);
  const { url } = (await admin.post(`/users/${employee.id}/activation-link`)).body;
  const token = new URL(url).searchParams.get('token');
  await postForm(server, '/auth/activate', { token, password: PASSWORD });

  const response = await admin.get(`/users/${employee.id}`);

  assert.equal(response.body.isActivated, true);
});

test('lets only an admin create a link', async t => {
  const { approver, employee } = await createTeam(t);

  const response = await approver.post(`/users/${employee.id}/activation-link`);

  assert.equal(response.status, 403);
});

test('gives no link for a user of another organisation', async t => {
  const { server, admin } = await createTeam(t);
  const outsider = addTeam(server).employee;

  const response = await admin.post(`/users/${outsider.id}/activation-link`);

  assert.equal(response.status, 404);
});

test('gives no link for an inactive user', async t => {
  const { server, admin, employee } = await createTeam(t);
  server.database.execute('UPDATE users SET active = 0 WHERE id = @id', { id: employee.id });

  const response = await admin.post(`/users/${employee.id}/activation-link`);

  assert.equal(response.body.code, 'user_inactive');
});
