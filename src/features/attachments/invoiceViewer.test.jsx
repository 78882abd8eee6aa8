import { screen, waitFor } from '@testing-library/react-native';

import { renderSignedInApp } from '../../../test/app/renderApp';
import { attachFile, createDraft } from '../../../test/server/fixtures/documents';
import { INVOICE_FILE } from '../../../test/server/fixtures/invoices';
import { createTemplate, startProcess } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openXmlFile(bytes) {
  const { employee } = await server.createTeam();
  const { versions } = await attachFile(employee, await createDraft(employee), {
    ...INVOICE_FILE,
    bytes,
  });
  const app = await renderSignedInApp(server, employee);
  app.navigateTo('FileViewer', { file: versions[0] });
}

test("shows an invoice's parties, lines, totals and bank account", async () => {
  await openXmlFile(INVOICE_FILE.bytes);

  expect(await screen.findByText('Tax ID 5537993084')).toBeOnTheScreen();
  expect(screen.getByText('10 szt. × 100.00 · VAT 23%')).toBeOnTheScreen();
  expect(screen.getByText('EUR 230.00')).toBeOnTheScreen();
  expect(screen.getByText('61 1090 1014 0000 0712 1981 2874')).toBeOnTheScreen();
});

test('shows a prefetched invoice to an approver who is offline', async () => {
  const { admin, approver, employee } = await server.createTeam();
  const document = await attachFile(employee, await createDraft(employee), INVOICE_FILE);
  await startProcess(employee, { template: await createTemplate(admin), document });
  const app = await renderSignedInApp(server, approver);
  await waitFor(() => expect(app.platform.files.listUris()).toHaveLength(1));
  await app.setOnline(false);

  app.navigateTo('FileViewer', { file: document.versions[0] });

  expect(await screen.findByText('Deska dębowa')).toBeOnTheScreen();
});

test('offers to share XML that is not an invoice', async () => {
  await openXmlFile(Buffer.from('<Order/>'));

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
