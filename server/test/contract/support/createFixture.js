import { createRecords } from './createRecords.js';
import { createAccessToken } from '../../support/createAccessToken.js';
import { addAccountant, addTeam, addUser } from '../../support/createTeam.js';
import { listNotifications } from '../../support/notifications.js';
import { startTestServer, TEST_START_TIME } from '../../support/startTestServer.js';
import { deactivateUser } from '../../support/users.js';

function addActors(server) {
  const { orgId, ...team } = addTeam(server);
  return {
    ...team,
    participant: addUser(server, { orgId }),
    otherApprover: addUser(server, { orgId, role: 'approver' }),
    accountant: addAccountant({ server, orgId }),
  };
}

async function createAccountRecords(server, { admin, approver, employee }, getText) {
  const renaming = { baseUpdatedAt: TEST_START_TIME, name: getText('organisation') };
  const leaver = addUser(server, { orgId: admin.orgId });
  return {
    organisation: (await admin.patch('/organisation', renaming).expect(200)).body,
    notification: (await listNotifications(approver))[0],
    inactiveUser: (await deactivateUser(admin, leaver, admin)).body,
    session: (await employee.get('/account/sessions').expect(200)).body.items[0],
  };
}

async function addOrganisation(server, organisationName) {
  const getText = recordName => `confidential ${organisationName} ${recordName} text`;
  const actors = addActors(server);
  const records = {
    ...(await createRecords(actors, getText)),
    ...(await createAccountRecords(server, actors, getText)),
  };
  const accessTokens = {};
  for (const [name, { id }] of Object.entries(actors)) {
    records[name] = { id };
    accessTokens[name] = createAccessToken(server, { id });
  }
  return { records, accessTokens, getText };
}

/** A server with two organisations that have the same actors and records. */
export async function createFixture(t) {
  const server = await startTestServer(t, { rateLimitPerMinute: Number.MAX_SAFE_INTEGER });
  return {
    server,
    own: await addOrganisation(server, 'own'),
    foreign: await addOrganisation(server, 'foreign'),
  };
}
