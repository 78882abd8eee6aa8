import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { attachPdf, createDraft, PDF_BYTES } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function renderAppWithFile(fileFields) {
  const { employee } = await server.createTeam();
  const { versions } = await attachPdf(employee, await createDraft(employee), fileFields);
  const app = await renderSignedInApp(server, employee);
  return { ...app, openFile: () => app.navigateTo('FileViewer', { file: versions[0] }) };
}

test('shows a PDF from a downloaded copy', async () => {
  const { platform, openFile } = await renderAppWithFile();

  openFile();

  const { uri } = (await screen.findByTestId('pdf-view')).props;
  expect(Buffer.from(platform.files.readBytes(uri))).toEqual(PDF_BYTES);
});

test('shares a file that has no preview', async () => {
  const csvFile = { fileName: 'Cennik.csv', mimeType: 'text/csv', bytes: Buffer.from('a;b') };
  const { platform, openFile } = await renderAppWithFile(csvFile);
  openFile();

  await pressControl('Share');

  await waitFor(() =>
    expect(platform.sharing.sharedFiles).toMatchObject([
      { uri: expect.stringMatching(/Cennik\.csv$/) },
    ]),
  );
});

test('reports a PDF that cannot be rendered', async () => {
  const { openFile } = await renderAppWithFile();
  openFile();

  fireEvent(await screen.findByTestId('pdf-view'), 'error');

  expect(screen.getByText('This file can’t be shown')).toBeOnTheScreen();
});

test('opens a file that was not downloaded once the connection returns', async () => {
  const { openFile, setOnline } = await renderAppWithFile();
  await setOnline(false);
  openFile();
  await screen.findByText('This file isn’t on your phone yet');

  await setOnline(true);

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('retries a failed download on request', async () => {
  const { openFile } = await renderAppWithFile();
  await server.addFault({ pathPrefix: '/files', status: 500 });
  openFile();

  await pressControl('Try again');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});
