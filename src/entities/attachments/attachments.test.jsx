import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { PDF_BYTES } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

const PDF_FILE = { fileName: 'Faktura.pdf', mimeType: 'application/pdf', bytes: PDF_BYTES };

async function openFilePicker() {
  const { employee } = await server.createTeam();
  const { platform, navigateTo } = await renderSignedInApp(server, employee);
  navigateTo('DocumentForm');
  await pressControl('Add attachment');
  return platform;
}

test('attaches a downscaled camera photo', async () => {
  const { images } = await openFilePicker();

  await pressControl(/Take a photo/);
  await pressControl('Take the photo');
  await pressControl('Use photo');

  expect(await screen.findByText(/^IMG_.+\.jpg$/)).toBeOnTheScreen();
  expect(images.downscaledFiles).toHaveLength(1);
});

test('offers the file picker and the system settings when the camera is denied', async () => {
  const { camera, system } = await openFilePicker();
  camera.setPermission(false);

  await pressControl(/Take a photo/);

  expect(await screen.findByText(/Parafa can’t use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Choose a file/ })).toBeOnTheScreen();
  await pressControl(/Open settings/);
  expect(system.openSettingsCount).toBe(1);
});

test('attaches a chosen file as it is', async () => {
  const { pickers, files, images } = await openFilePicker();
  pickers.setNextFiles([files.createCacheFile(PDF_FILE)]);

  await pressControl(/Choose a file/);

  expect(await screen.findByText('Faktura.pdf')).toBeOnTheScreen();
  expect(images.downscaledFiles).toEqual([]);
});

test('names the file that is too large and attaches the others', async () => {
  const { pickers, files } = await openFilePicker();
  const pdfFile = files.createCacheFile(PDF_FILE);
  pickers.setNextFiles([{ ...pdfFile, fileName: 'Skan.pdf', sizeBytes: 26 * 1024 ** 2 }, pdfFile]);

  await pressControl(/Choose a file/);

  expect(
    await screen.findByText('Skan.pdf wasn’t added. A file can be up to 25 MB.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Faktura.pdf')).toBeOnTheScreen();
});
