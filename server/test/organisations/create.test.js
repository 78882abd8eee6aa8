import { DOCUMENT_TYPES } from '@parafa/domain/documents';
import { isTemplateApplicable } from '@parafa/domain/templates';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createOrganisation } from '../../src/modules/organisations/service.js';
import { addUser } from '../support/createTeam.js';
import { listValues } from '../support/records.js';
import { ORGANISATION_INPUT } from '../support/signIn.js';
import { startTestServer } from '../support/startTestServer.js';

function addOrganisation({ database, clock }, fields) {
  return createOrganisation({ database, now: clock.now() }, { ...ORGANISATION_INPUT, ...fields });
}

async function createEmployee(t, organisationFields) {
  const server = await startTestServer(t);
  const { orgId } = addOrganisation(server, organisationFields);
  return addUser(server, { orgId });
}

async function listTemplates(t, organisationFields) {
  const employee = await createEmployee(t, organisationFields);
  return (await employee.get('/templates').expect(200)).body.items;
}

test('defaults to Polish settings', async t => {
  const employee = await createEmployee(t);

  const { body } = await employee.get('/organisation');

  assert.deepEqual([body.language, body.currency, body.timeZone], ['pl', 'PLN', 'Europe/Warsaw']);
});

test('rejects a workspace that exists in another letter case', async t => {
  const server = await startTestServer(t);
  addOrganisation(server);

  assert.throws(() => addOrganisation(server, { workspace: 'NOWAK-meble' }), /workspace_in_use/);
});

test('has one template for each standard category', async t => {
  const templates = await listTemplates(t);

  assert.deepEqual(templates.map(template => template.category).sort(), [
    'controlling',
    'customer_service',
    'product_service',
    'purchasing',
    'sales',
  ]);
});

test("writes the templates in the organisation's language", async t => {
  const templates = await listTemplates(t, { language: 'en' });

  assert.equal(
    templates.find(template => template.category === 'purchasing').name,
    'Purchase invoice approval',
  );
});

test('has a template for every document type', async t => {
  const templates = await listTemplates(t);

  const coveredTypes = DOCUMENT_TYPES.filter(documentType =>
    templates.some(template =>
      isTemplateApplicable(template, { targetType: 'document', documentType }),
    ),
  );

  assert.deepEqual(coveredTypes, DOCUMENT_TYPES);
});

test('has templates that start with no target', async t => {
  const templates = await listTemplates(t);

  assert.equal(
    templates.filter(template => isTemplateApplicable(template, { targetType: 'none' })).length,
    3,
  );
});

test("gives an invoice one route: the manager's approval, then an admin's", async t => {
  const templates = await listTemplates(t);

  const routes = templates
    .filter(template =>
      isTemplateApplicable(template, { targetType: 'document', documentType: 'invoice' }),
    )
    .map(template => template.steps.map(step => `${step.kind} by ${step.assigneeRole}`));

  assert.deepEqual(routes, [['approval by approver', 'approval by admin']]);
});

test('gives a new organisation categories in its language', async t => {
  const user = await createEmployee(t, { language: 'pl' });

  assert.ok((await listValues(user, '/expense-categories', 'name')).includes('Noclegi'));
});

test('gives a new PLN organisation the four starting rates', async t => {
  const user = await createEmployee(t);

  assert.deepEqual((await listValues(user, '/mileage-rates', 'ratePerKm')).sort(), [
    '0.42',
    '0.69',
    '0.89',
    '1.15',
  ]);
});

test('gives an organisation with another currency no rates', async t => {
  const user = await createEmployee(t, { currency: 'EUR' });

  assert.deepEqual(await listValues(user, '/mileage-rates', 'id'), []);
});
