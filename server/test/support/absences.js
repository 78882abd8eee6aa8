import { getActiveStep } from '@parafa/domain/processes';

import { createClaimTeam } from './claims.js';
import { addUser } from './createTeam.js';
import { getRecord } from './records.js';
import { startDocumentProcess } from './workflow.js';

export const AFTER_ABSENCE = '2027-01-15T23:00:00Z';

export function postAbsence(client, user, substitute, fields) {
  const dates = { startDate: '2027-01-12', endDate: '2027-01-15' };
  return client.post(`/users/${user.id}/set-absence`, {
    substituteId: substitute.id,
    ...dates,
    ...fields,
  });
}

export function setAbsence(user, substitute, fields) {
  return postAbsence(user, user, substitute, fields).expect(200);
}

/** A team with `deputy`, a second approver. `startApproval` starts a process that waits for `approver`. */
export async function createAbsenceFixture(t) {
  const team = await createClaimTeam(t);
  const { server, orgId, admin, employee } = team;
  return {
    ...team,
    deputy: addUser(server, { orgId, role: 'approver' }),
    startApproval: async () => (await startDocumentProcess({ admin, starter: employee })).process,
    getStep: async process => getActiveStep(await getRecord(admin, '/workflow/instances', process)),
  };
}
