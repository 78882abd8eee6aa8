import { createIdGenerator } from './createIdGenerator.mjs';
import { createClaim, runClaimCommand } from '../../server/src/modules/claims/service.js';
import { createCompany } from '../../server/src/modules/companies/service.js';
import { createDocument, registerDocument } from '../../server/src/modules/documents/service.js';
import { createExpenseCategory } from '../../server/src/modules/expenseCategories/service.js';
import { insertOrganisation } from '../../server/src/modules/organisations/repository.js';
import { createResource } from '../../server/src/modules/resources/service.js';
import { createTask } from '../../server/src/modules/tasks/service.js';
import { createTemplate } from '../../server/src/modules/templates/service.js';
import { startProcess } from '../../server/src/modules/workflow/service.js';
import { addUser } from '../../server/test/support/createTeam.js';
import { ADMIN_APPROVAL, MANAGER_APPROVAL } from '../../server/test/support/workflow.js';

const generateId = createIdGenerator('seed');
const ORG_ID = generateId();

export const USER_IDS = {
  employee: generateId(),
  approver: generateId(),
  admin: generateId(),
  colleague: generateId(),
};
export const REFERENCE_IDS = { category: generateId(), room: generateId(), template: generateId() };

function seedUsers(server) {
  const { admin, approver, employee, colleague } = USER_IDS;
  insertOrganisation(server.database, {
    id: ORG_ID,
    workspace: 'test',
    name: 'Test',
    currency: 'PLN',
    language: 'pl',
    timeZone: 'Europe/Warsaw',
    createdAt: server.clock.now().toISOString(),
  });
  addUser(server, { orgId: ORG_ID, id: admin, role: 'admin' });
  addUser(server, { orgId: ORG_ID, id: approver, role: 'approver' });
  addUser(server, { orgId: ORG_ID, id: employee, managerId: approver });
  addUser(server, { orgId: ORG_ID, id: colleague });
}

function seedReferenceData(context) {
  const { category, room, template } = REFERENCE_IDS;
  const steps = [MANAGER_APPROVAL, ADMIN_APPROVAL];
  createExpenseCategory(context, { id: category, name: 'Meals' });
  createResource(context, { id: room, name: 'Room A', kind: 'room' });
  createTemplate(context, { id: template, name: 'Approval', category: 'purchasing', steps });
  createCompany(context, { id: generateId(), name: 'Hotel Bałtyk' });
}

function seedRegisteredDocument(context) {
  const id = generateId();
  createDocument(context, { id, title: 'Oak boards', type: 'invoice', docDate: '2027-01-08' });
  registerDocument(context, id, {});
  return id;
}

function seedOpenWork(context) {
  seedRegisteredDocument(context);
  startProcess(context, {
    id: generateId(),
    templateId: REFERENCE_IDS.template,
    targetType: 'document',
    targetId: seedRegisteredDocument(context),
  });
  createTask(context, { id: generateId(), title: 'Send the sample' });

  const id = generateId();
  const line = { date: '2027-01-08', categoryId: REFERENCE_IDS.category, amountGross: '40.00' };
  createClaim(context, { id, title: 'Trade fair', lines: [{ ...line, id: generateId() }] });
  runClaimCommand(context, id, { action: 'submit' });
}

/** The state that every run starts from. `approver` manages `employee`, who has work in progress. */
export function seedOrganisation(server) {
  seedUsers(server);
  seedReferenceData(server.createUserContext(USER_IDS.admin));
  seedOpenWork(server.createUserContext(USER_IDS.employee));
}
