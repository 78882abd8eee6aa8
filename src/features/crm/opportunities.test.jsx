import { screen, waitFor, within } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createCompany } from '../../../test/server/fixtures/companies';
import { createOpportunity } from '../../../test/server/fixtures/crm';
import { createTemplate, startProcess } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

/** Opens the employee's opportunity as the team member with `role`. */
async function openOpportunity(role, fields) {
  const team = await server.createTeam();
  const { id } = await createOpportunity(team.employee, await createCompany(team.employee), fields);
  const app = await renderSignedInApp(server, team[role]);
  app.navigateTo('OpportunityDetail', { id });
  const waitForFields = expected =>
    waitFor(async () =>
      expect(await team.admin.api.get(`/opportunities/${id}`)).toMatchObject(expected),
    );
  return { ...app, waitForFields };
}

async function saveNewOpportunity() {
  const { employee } = await server.createTeam();
  const company = await createCompany(employee);
  const { navigateTo } = await renderSignedInApp(server, employee);
  navigateTo('CompanyDetail', { id: company.id });
  await pressControl('Opportunity');
  await fillField('Title', 'Café chairs');
  await fillField('Value', '1 234,56');
  await pressControl('Save');
  return { employee, company };
}

test('totals the open pipeline for each currency', async () => {
  const { employee } = await server.createTeam();
  const company = await createCompany(employee);
  await createOpportunity(employee, company, { value: '100.50' });
  await createOpportunity(employee, company, { value: '200.00', stage: 'proposal' });
  await createOpportunity(employee, company, { value: '50.00', currency: 'EUR' });
  await createOpportunity(employee, company, { value: '999.00', stage: 'won' });
  await renderSignedInApp(server, employee);

  await openTab('CRM');
  await openTab('Opportunities');

  expect(await screen.findByText('PLN 300.50')).toBeOnTheScreen();
  expect(screen.getByText('+ EUR 50.00')).toBeOnTheScreen();
});

test("creates an opportunity from its company's screen", async () => {
  const { employee, company } = await saveNewOpportunity();

  await waitFor(async () =>
    expect((await employee.api.get('/opportunities')).items).toMatchObject([
      { companyId: company.id, value: '1234.56', currency: 'PLN', stage: 'lead' },
    ]),
  );
});

test('opens a new opportunity after saving it', async () => {
  await saveNewOpportunity();

  expect(await screen.findByText('Stage history')).toBeOnTheScreen();
});

test('shows a stage change made offline in the history', async () => {
  const { setOnline } = await openOpportunity('employee');
  await setOnline(false);

  await openTab('Proposal');

  expect(await screen.findByText('Moved to Proposal')).toBeOnTheScreen();
});

test('marks as won after confirmation', async () => {
  const { waitForFields } = await openOpportunity('employee');

  await pressControl('Won');
  await pressControl('Mark as won');

  await waitForFields({ stage: 'won' });
});

test('locks the stage of a won opportunity for its owner', async () => {
  await openOpportunity('employee', { stage: 'won' });

  expect(
    await screen.findByText('It’s closed. Only an administrator can reopen it.'),
  ).toBeOnTheScreen();
});

test('lets an admin reopen a lost opportunity', async () => {
  const { waitForFields } = await openOpportunity('admin', { stage: 'lost' });

  await pressControl('Reopen');

  await waitForFields({ stage: 'lead' });
});

test('is read-only for a colleague', async () => {
  await openOpportunity('colleague');

  expect(await screen.findByText(/^Only its owner, their manager/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

test('starts the ready-made sales workflow', async () => {
  const { waitForFields } = await openOpportunity('employee');

  await pressControl('Start workflow');
  await screen.findByText('Check the terms');
  await pressControl('Start');

  await waitForFields({ approvalStatus: 'in_workflow' });
});

test('links a step back to its opportunity', async () => {
  const { admin, approver, employee } = await server.createTeam();
  const { id: targetId } = await createOpportunity(employee, await createCompany(employee));
  const template = await createTemplate(admin);
  const { id } = await startProcess(employee, { template, targetType: 'opportunity', targetId });
  const { navigateTo } = await renderSignedInApp(server, approver);
  navigateTo('ProcessDetail', { id });

  await pressControl('40 hotel rooms');

  expect(await screen.findByText('Stage history')).toBeOnTheScreen();
});

test('marks an opportunity as pending in the list after an offline workflow start', async () => {
  const { setOnline } = await openOpportunity('employee');
  await setOnline(false);
  await pressControl('Start workflow');
  await screen.findByText('Check the terms');
  await pressControl('Start');
  await screen.findByText('In workflow');

  await pressControl('Back');
  await openTab('CRM');
  await openTab('Opportunities');

  const row = await screen.findByRole('button', { name: /40 hotel rooms/ });
  expect(within(row).getByText('Pending')).toBeOnTheScreen();
});
