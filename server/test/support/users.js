import { getRecord, patchRecord } from './records.js';

export function postDeactivation(client, leaver, successor) {
  return client.post(`/users/${leaver.id}/deactivate`, { successorId: successor.id });
}

export function deactivateUser(admin, leaver, successor) {
  return postDeactivation(admin, leaver, successor).expect(200);
}

/** Changes the user as they are now, so that the change is no conflict. */
export async function updateUser(admin, user, fields) {
  await patchRecord(admin, '/users', await getRecord(admin, '/users', user), fields).expect(200);
}
