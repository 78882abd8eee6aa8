import { screen } from '@testing-library/react-native';

import { openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openImport() {
  const { admin } = await server.createTeam();
  const app = await renderSignedInApp(server, admin);
  app.navigateTo('Import');
  return app;
}

async function pickFile({ platform }, bytes) {
  const file = platform.files.createCacheFile({
    fileName: 'klienci.csv',
    mimeType: 'text/csv',
    bytes,
  });
  platform.pickers.setNextFiles([file]);
  await pressControl('Choose a file');
}

test('shows the expected columns of the chosen kind', async () => {
  const app = await openImport();
  app.navigateTo('Admin');
  await pressControl(/Import/);

  await pressControl('Products', 'radio');

  expect(await screen.findByText('Net price')).toBeOnTheScreen();
});

test("previews each row's errors and duplicates", async () => {
  await pickFile(await openImport(), 'Nazwa;NIP\nAlfa;\nBeta;12\nALFA;');

  expect(await screen.findByText('Tax ID: It must have 10 digits.')).toBeOnTheScreen();
  expect(screen.getByText('The file has this in another row.')).toBeOnTheScreen();
});

test('names the allowed values of a choice column', async () => {
  await pickFile(await openImport(), 'Nazwa;Active\nAlfa;maybe');

  expect(await screen.findByText(/^Active: Use one of these: Yes or No/)).toBeOnTheScreen();
});

test('lists the skipped rows after an import', async () => {
  await pickFile(await openImport(), 'Nazwa;NIP\nAlfa;\nBeta;12');

  await pressControl('Import 1 row');

  await screen.findByText('1 row imported');
  expect(screen.getByText('Row 3 · 12')).toBeOnTheScreen();
});

test('lists an imported company in the CRM', async () => {
  await pickFile(await openImport(), 'Nazwa\nAlfa');
  await pressControl('Import 1 row');
  await pressControl('Done');
  await pressControl('Back');

  await openTab('CRM');

  expect(await screen.findByText('Alfa')).toBeOnTheScreen();
});

test('reads a file as Windows-1250 with one tap', async () => {
  await pickFile(await openImport(), Buffer.from('Nazwa\n\xA3\xF3d\x9F', 'latin1'));

  await pressControl('Read as Windows-1250');

  expect(await screen.findByText('Łódź')).toBeOnTheScreen();
});

test('lets the user choose a column that was not matched', async () => {
  await pickFile(await openImport(), 'Podmiot;NIP\nAlfa;5260250274');
  await pressControl(/Choose$/);

  await pressControl(/Podmiot/, 'radio');

  expect(await screen.findByText('1 row is ready')).toBeOnTheScreen();
});

test('names the cause when the file is not a spreadsheet', async () => {
  await pickFile(await openImport(), '%PDF-1.7');

  expect(await screen.findByText(/isn’t a spreadsheet/)).toBeOnTheScreen();
});

test('says that an import needs a connection', async () => {
  const app = await openImport();

  await app.setOnline(false);

  expect(await screen.findByText(/Importing needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});
