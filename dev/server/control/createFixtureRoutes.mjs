import { randomUUID } from 'node:crypto';

import { assertValid } from '../../../server/src/http/errors.js';
import { startSession } from '../../../server/src/modules/auth/tokens.js';
import { requireServerPackage } from '../requireServerPackage.mjs';
import { seedOrganisation } from '../seedOrganisation.mjs';
import { TEAM, TEST_PASSWORD } from '../testLogins.mjs';

const { Router } = requireServerPackage('express');

/** Routes that only the in-memory server has: they set its clock and create accounts. */
export function createFixtureRoutes({ database, clock, passwordHash }) {
  const routes = Router();

  function issueAccessToken(userId) {
    return startSession(database, userId, clock.now()).accessToken;
  }

  routes.post('/dev/teams', (_request, response) => {
    const workspace = `team-${randomUUID().slice(0, 8)}`;
    const { orgId, users } = seedOrganisation(
      { database, now: clock.now(), passwordHash },
      { workspace, name: 'Nowak Meble', people: TEAM },
    );
    const logins = Object.entries(users).map(([key, user]) => [
      key,
      { ...user, workspace, password: TEST_PASSWORD, accessToken: issueAccessToken(user.id) },
    ]);
    response.status(201).json({ workspace, orgId, users: Object.fromEntries(logins) });
  });

  routes.post('/dev/users/:id/access-tokens', (request, response) => {
    response.status(201).json({ accessToken: issueAccessToken(request.params.id) });
  });

  routes.put('/dev/clock', (request, response) => {
    const now = new Date(request.body?.now);
    assertValid(Number.isNaN(now.getTime()) ? [{ field: 'now', code: 'invalid' }] : []);
    clock.setNow(now);
    response.sendStatus(204);
  });

  routes.delete('/dev/clock', (_request, response) => {
    clock.resetNow();
    response.sendStatus(204);
  });
  return routes;
}
