import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { createTemplate } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

const STEPS = [
  { name: 'Approve the cost', assigneeRole: 'approver' },
  { name: 'Board approval', assigneeRole: 'admin', minAmount: '20000.00' },
];
const SKIP_REASON = 'Skipped: the amount is below PLN 20,000.00';

async function openStartSheet(documentFields) {
  const { admin, employee } = await server.createTeam();
  await createTemplate(admin, { steps: STEPS });
  const document = await createRegisteredDocument(employee, documentFields);
  const app = await renderSignedInApp(server, employee);
  app.navigateTo('DocumentDetail', { id: document.id });
  await pressControl('Start workflow');
  await pressControl('Template');
  await pressControl(/^Two-step approval/, 'radio');
  return app;
}

test('says before the start why a step will be skipped', async () => {
  await openStartSheet({ amountGross: '19999.99', currency: 'PLN' });

  expect(await screen.findByText(SKIP_REASON)).toBeOnTheScreen();
});

test('says why a step applies to a small amount in another currency', async () => {
  await openStartSheet({ amountGross: '10.00', currency: 'EUR' });

  expect(await screen.findByText(/no amount in that currency/)).toBeOnTheScreen();
});

test('shows the same skipped step offline and after the server starts the process', async () => {
  const app = await openStartSheet({ amountGross: '19999.99', currency: 'PLN' });
  await screen.findByText(SKIP_REASON);
  await app.setOnline(false);

  await pressControl('Start');

  expect(await screen.findAllByText('Assigned once this is sent')).toHaveLength(1);
  await app.setOnline(true);
  await screen.findByText(/^Marta Zielińska · due/);
  expect(await screen.findByText(SKIP_REASON)).toBeOnTheScreen();
});
