import {
  buildOrganisation,
  ORGANISATION_FIELDS,
  validateOrganisation,
} from '@parafa/domain/organisations';
import { pickFields } from '@parafa/domain/records';
import { buildUser, validateUser } from '@parafa/domain/users';
import { collectErrors } from '@parafa/domain/validation';
import { randomUUID } from 'node:crypto';

import { listDefaultTemplates } from './defaultTemplates.js';
import { findOrganisationByWorkspace, insertOrganisation } from './repository.js';
import { assertValid } from '../../http/errors.js';
import { createContext } from '../../records/createContext.js';
import { logWrite } from '../../records/logWrite.js';
import { createTemplate } from '../templates/service.js';
import { createUser } from '../users/service.js';

const ADMIN_INPUT_FIELDS = { displayName: 'adminName', email: 'adminEmail' };

function assertValidOrganisation(database, organisation, admin) {
  const isWorkspaceUsed = Boolean(findOrganisationByWorkspace(database, organisation.workspace));
  assertValid([
    ...validateOrganisation(organisation),
    ...collectErrors({ workspace: isWorkspaceUsed && 'workspace_in_use' }),
    ...validateUser(admin, []).map(error => ({ ...error, field: ADMIN_INPUT_FIELDS[error.field] })),
  ]);
}

/**
 * Creates an organisation with its default templates and an admin who has no password yet.
 *
 * @param {{ database: import('../../db/openDatabase.js').Database, now: Date }} environment
 */
export function createOrganisation({ database, now }, { adminEmail, adminName, ...input }) {
  const orgId = randomUUID();
  const adminId = randomUUID();
  const context = createContext({ database, user: { id: adminId, orgId, role: 'admin' }, now });
  const organisation = buildOrganisation({ ...input, id: orgId }, context);
  const admin = buildUser(
    { id: adminId, displayName: adminName, email: adminEmail, role: 'admin' },
    context,
  );

  database.runTransaction(() => {
    assertValidOrganisation(database, organisation, admin);
    insertOrganisation(database, organisation);
    logWrite(context, {
      entity: 'organisation',
      id: orgId,
      action: 'create',
      fields: pickFields(organisation, ORGANISATION_FIELDS),
    });
    createUser(context, admin);
    for (const template of listDefaultTemplates(organisation.language)) {
      createTemplate(context, { ...template, id: randomUUID() });
    }
  });
  return { orgId, adminId };
}
