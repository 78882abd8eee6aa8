import { randomUUID } from 'node:crypto';

import { requireServerPackage } from './requireServerPackage.mjs';
import { TEST_PASSWORD } from './testLogins.mjs';
import { setPasswordHash } from '../../server/src/modules/auth/passwords.js';
import { createOrganisation } from '../../server/src/modules/organisations/service.js';
import { createUser } from '../../server/src/modules/users/service.js';
import { createContext } from '../../server/src/records/createContext.js';

/** A hash carries its cost parameters, so the smallest ones make every sign-in cheap. */
export function hashTestPassword() {
  const cost = { memoryCost: 1024, timeCost: 2, parallelism: 1 };
  return requireServerPackage('argon2').hash(TEST_PASSWORD, cost);
}

/**
 * Creates an organisation whose people can all sign in, and returns `users` under the keys of `people`.
 *
 * @param {{ workspace: string, name: string, people: object }} input The first person is an admin.
 */
export function seedOrganisation({ database, now, passwordHash }, { workspace, name, people }) {
  const [[adminKey, admin], ...members] = Object.entries(people);

  return database.runTransaction(() => {
    const { orgId, adminId } = createOrganisation(
      { database, now },
      { workspace, name, language: 'en', adminEmail: admin.email, adminName: admin.displayName },
    );
    const users = { [adminKey]: { ...admin, id: adminId, orgId, managerId: null } };
    const context = createContext({ database, user: users[adminKey], now });

    for (const [key, { manager, ...person }] of members) {
      users[key] = { ...person, id: randomUUID(), orgId, managerId: users[manager]?.id ?? null };
      createUser(context, users[key]);
    }
    for (const user of Object.values(users)) setPasswordHash(database, user.id, passwordHash);
    return { orgId, users };
  });
}
