import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { fillField, openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

function createProduct(admin, fields) {
  const id = randomUUID();
  const product = { id, code: id, name: 'Oak table', unit: 'pcs', netPrice: '100', vatRate: '23' };
  return admin.api.post('/products', { ...product, ...fields });
}

async function submitProduct({ code, netPrice }) {
  await fillField('Name', 'Beech chair');
  await fillField('Code', code);
  await fillField('Unit', 'pcs');
  await fillField('Net price', netPrice);
  await pressControl('Save');
}

test('counts the current products in More', async () => {
  const { admin, employee } = await server.createTeam();
  await Promise.all([
    createProduct(admin),
    createProduct(admin),
    createProduct(admin, { active: false }),
  ]);
  await renderSignedInApp(server, employee);

  await openTab('More');

  expect(await screen.findByText('2 products and services')).toBeOnTheScreen();
});

test('finds a product without Polish letters while offline', async () => {
  const { admin, employee } = await server.createTeam();
  await Promise.all([createProduct(admin), createProduct(admin, { name: 'Łóżko' })]);
  const app = await renderSignedInApp(server, employee);
  await app.setOnline(false);
  app.navigateTo('Products');

  await fillField('Search', 'lozko');

  await waitFor(() => expect(screen.queryByText('Oak table')).not.toBeOnTheScreen());
  expect(screen.getByText('Łóżko')).toBeOnTheScreen();
});

test('is read-only for an employee', async () => {
  const { admin, employee } = await server.createTeam();
  const { id } = await createProduct(admin);
  const app = await renderSignedInApp(server, employee);

  app.navigateTo('ProductDetail', { id });

  await screen.findByText('PLN 123.00');
  expect(screen.queryByRole('button', { name: /Edit|More actions/ })).not.toBeOnTheScreen();
});

test('sends a product that was added offline', async () => {
  const { admin } = await server.createTeam();
  const app = await renderSignedInApp(server, admin);
  await app.setOnline(false);
  app.navigateTo('Products');
  await pressControl('Add a product or service');
  await submitProduct({ code: 'KRZ-1', netPrice: '1 234,5' });
  await screen.findByText('Pending');

  await app.setOnline(true);

  await waitFor(async () =>
    expect((await admin.api.get('/products')).items).toMatchObject([
      { code: 'KRZ-1', netPrice: '1234.50' },
    ]),
  );
});

test('archives a product', async () => {
  const { admin } = await server.createTeam();
  const { id } = await createProduct(admin);
  const app = await renderSignedInApp(server, admin);
  app.navigateTo('ProductDetail', { id });

  await pressControl('More actions');
  await pressControl(/^Archive/);

  await waitFor(async () => expect((await admin.api.get(`/products/${id}`)).active).toBe(false));
});
