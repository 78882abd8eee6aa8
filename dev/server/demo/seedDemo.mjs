import { randomUUID } from 'node:crypto';

import { planAbsences } from './absences.mjs';
import { planAccounts } from './accounts.mjs';
import { planCalendar } from './calendar.mjs';
import { planClaims } from './claims.mjs';
import { planComments } from './comments.mjs';
import { planCompanies } from './companies.mjs';
import { planCrm } from './crm.mjs';
import { planDevices } from './devices.mjs';
import { planDocuments } from './documents.mjs';
import { planNotifications } from './notifications.mjs';
import { PEOPLE } from './people.mjs';
import { planProducts } from './products.mjs';
import { createTimeline } from './support/createTimeline.mjs';
import { planTasks } from './tasks.mjs';
import { planTemplates } from './templates.mjs';
import { planWorkflow } from './workflow.mjs';
import { hashTestPassword, seedOrganisation } from '../seedOrganisation.mjs';
import { DEMO_WORKSPACE, EMPTY_WORKSPACE, LOGIN_PEOPLE } from '../testLogins.mjs';

/** Each module adds its dated actions to `demo.timeline`. */
const PLANNERS = [
  planAccounts,
  planCompanies,
  planCrm,
  planDevices,
  planDocuments,
  planTemplates,
  planWorkflow,
  planClaims,
  planTasks,
  planProducts,
  planComments,
  planCalendar,
  planAbsences,
  planNotifications,
];

const ORGANISATION_AGE_MS = 140 * 24 * 60 * 60 * 1000;

/** Gives a record the same id in every seed file that names its key. */
function createIdRegistry() {
  const ids = new Map();
  return function getId(entity, key) {
    const name = `${entity}/${key}`;
    if (!ids.has(name)) ids.set(name, randomUUID());
    return ids.get(name);
  };
}

/** Creates the demo company, with its records dated back from `now`, and the empty workspace. */
export async function seedDemo({ database, dataDirectory, now }) {
  const passwordHash = await hashTestPassword();
  seedOrganisation(
    { database, now, passwordHash },
    { workspace: EMPTY_WORKSPACE, name: 'Nowa Firma', people: LOGIN_PEOPLE },
  );
  const { users } = seedOrganisation(
    { database, now: new Date(now - ORGANISATION_AGE_MS), passwordHash },
    { workspace: DEMO_WORKSPACE, name: 'Nowak Meble', people: PEOPLE },
  );

  const timeline = createTimeline({ database, now, users });
  const demo = { timeline, users, dataDirectory, getId: createIdRegistry() };
  for (const planActions of PLANNERS) planActions(demo);
  await timeline.runActions();
  return demo;
}
