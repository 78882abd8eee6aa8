import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pickDate, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openRegisterExport() {
  const { employee } = await server.createTeam();
  await createRegisteredDocument(employee, { amountGross: '1234.50' });
  const app = await renderSignedInApp(server, employee);
  await openTab('Documents');
  await pressControl('Export the register');
  return app;
}

async function exportFile({ sharing }) {
  await pressControl('Export');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0];
}

test("shares this month's register as a CSV in the app's language", async () => {
  const { platform } = await openRegisterExport();
  await pressControl('CSV', 'radio');

  const { uri } = await exportFile(platform);

  expect(platform.files.readBytes(uri).toString()).toMatch(/Register number;.*;1234,50;PLN;/s);
});

test('says that a period is empty', async () => {
  await openRegisterExport();
  await pressControl('Last month', 'radio');

  await pressControl('Export');

  expect(await screen.findByText(/^There are no documents in this period/)).toBeOnTheScreen();
});

test('rejects a period that ends before it starts', async () => {
  await openRegisterExport();
  await pressControl('Custom period', 'radio');
  await pickDate(/^From/, new Date(2027, 2, 1));

  await pressControl('Export');

  expect(await screen.findByText('The last day can’t be before the first.')).toBeOnTheScreen();
});

test('says that an export needs a connection', async () => {
  const { setOnline } = await openRegisterExport();

  await setOnline(false);

  expect(await screen.findByText('Exporting needs a connection.')).toBeOnTheScreen();
});

test('says that a download failed', async () => {
  const { platform } = await openRegisterExport();
  jest.spyOn(platform.files.downloads, 'downloadFile').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Export');

  expect(await screen.findByText(/^The file couldn’t be downloaded/)).toBeOnTheScreen();
});

test('removes an exported file at sign-out', async () => {
  const { platform, navigateTo } = await openRegisterExport();
  const { uri } = await exportFile(platform);
  navigateTo('Settings');

  await pressControl('Sign out');

  await pressControl('Yes, sign out');

  await waitFor(() => expect(platform.files.listUris()).not.toContain(uri));
});
