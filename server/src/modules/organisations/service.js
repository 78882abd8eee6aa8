import {
  buildOrganisation,
  editOrganisation,
  ORGANISATION_FIELDS,
  validateOrganisation,
} from '@parafa/domain/organisations';
import { getChangedFields, hasFields, pickFields } from '@parafa/domain/records';
import { buildUser, validateUser } from '@parafa/domain/users';
import { collectErrors } from '@parafa/domain/validation';
import { randomUUID } from 'node:crypto';

import { listDefaultTemplates } from './defaultTemplates.js';
import { listDefaultCategories, listDefaultMileageRates } from './expenseDefaults.js';
import {
  findOrganisation,
  findOrganisationByWorkspace,
  insertOrganisation,
  updateOrganisationRow,
} from './repository.js';
import { assertValid } from '../../http/errors.js';
import { createContext } from '../../records/createContext.js';
import { logWrite } from '../../records/logWrite.js';
import { assertNoConflict } from '../../records/writeGuards.js';
import { hasClaims } from '../claims/repository.js';
import { createExpenseCategory } from '../expenseCategories/service.js';
import { createMileageRate } from '../mileageRates/service.js';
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
 * Creates an organisation with its default templates, expense categories and mileage rates, and an
 * admin who has no password yet.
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
    for (const category of listDefaultCategories(organisation)) {
      createExpenseCategory(context, { ...category, id: randomUUID() });
    }
    for (const rate of listDefaultMileageRates(organisation)) {
      createMileageRate(context, { ...rate, id: randomUUID() });
    }
  });
  return { orgId, adminId };
}

export function updateOrganisation(context, input) {
  const { database, orgId } = context;
  const previous = findOrganisation(database, orgId);
  assertNoConflict(context, 'organisation', orgId, input.baseUpdatedAt);
  const organisation = editOrganisation(previous, input);
  const isCurrencyLocked =
    organisation.currency !== previous.currency && hasClaims(database, orgId);
  assertValid([
    ...validateOrganisation(organisation),
    ...collectErrors({ currency: isCurrencyLocked && 'currency_locked' }),
  ]);

  const fields = getChangedFields(previous, organisation, ORGANISATION_FIELDS);
  if (!hasFields(fields)) return;
  updateOrganisationRow(database, organisation);
  logWrite(context, { entity: 'organisation', id: orgId, action: 'update', fields });
}
