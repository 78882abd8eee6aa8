import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { startInvoiceApproval } from '../../../test/server/fixtures/approvals';
import {
  attachPdf,
  createDraft,
  createRegisteredDocument,
  PDF_BYTES,
} from '../../../test/server/fixtures/documents';
import {
  createTemplate,
  runStepCommand,
  startProcess,
} from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openMenu(user, document) {
  const app = await renderSignedInApp(server, user);
  app.navigateTo('DocumentDetail', { id: document.id });
  await pressControl('More actions');
  return app;
}

function waitForServerDocuments(user, expectedDocuments) {
  return waitFor(async () =>
    expect((await user.api.get('/documents')).items).toMatchObject(expectedDocuments),
  );
}

test('a new version keeps the earlier file in the version list', async () => {
  const { employee } = await server.createTeam();
  const document = await attachPdf(employee, await createRegisteredDocument(employee));
  const { files, pickers } = (await openMenu(employee, document)).platform;
  const file = { fileName: 'Korekta.pdf', mimeType: 'application/pdf', bytes: PDF_BYTES };
  pickers.setNextFiles([files.createCacheFile(file)]);

  await pressControl(/Add version/);
  await pressControl(/Choose a file/);
  await pressControl('Versions of Korekta.pdf');

  expect(await screen.findByText('Faktura.pdf')).toBeOnTheScreen();
  await waitForServerDocuments(employee, [{ versions: [{ versionNo: 1 }, { versionNo: 2 }] }]);
});

test('a draft is deleted after confirmation', async () => {
  const { employee } = await server.createTeam();
  await openMenu(employee, await createDraft(employee));

  await pressControl(/Delete/);
  await screen.findByText('Delete this draft?');
  await pressControl('Delete');

  expect(await screen.findByText('Draft deleted')).toBeOnTheScreen();
  await waitForServerDocuments(employee, []);
});

test('a registered document can be archived', async () => {
  const { employee } = await server.createTeam();
  await openMenu(employee, await createRegisteredDocument(employee));

  await pressControl(/Archive/);

  await waitForServerDocuments(employee, [{ status: 'archived' }]);
});

test('an archived document can be restored', async () => {
  const { employee } = await server.createTeam();
  const document = await createRegisteredDocument(employee);
  await employee.api.post(`/documents/${document.id}/archive`);
  const app = await renderSignedInApp(server, employee);
  app.navigateTo('DocumentDetail', { id: document.id });

  await pressControl('Restore');

  await waitForServerDocuments(employee, [{ status: 'registered' }]);
});

test('sharing with a person lets them read the document', async () => {
  const { employee, colleague } = await server.createTeam();
  const document = await createRegisteredDocument(employee);
  await openMenu(employee, document);

  await pressControl(/Share/);
  await pressControl('Add a person');
  await pressControl(/Jan Maj/);
  await screen.findByText('Can read and comment');
  await pressControl('Save');

  expect(await screen.findByText('Shared with')).toBeOnTheScreen();
  await waitForServerDocuments(colleague, [{ id: document.id }]);
});

test('in a workflow, the menu explains why Edit is missing', async () => {
  const { admin, employee } = await server.createTeam();
  const document = await createRegisteredDocument(employee);
  await startProcess(employee, { template: await createTemplate(admin), document });

  await openMenu(employee, document);

  expect(await screen.findByText(/can’t be edited or archived/)).toBeOnTheScreen();
  expect(screen.queryByText('Edit')).not.toBeOnTheScreen();
});

test('marking an invoice as paid during its workflow asks first', async () => {
  const team = await server.createTeam();
  const { document } = await startInvoiceApproval(team);
  await openMenu(team.admin, document);

  await pressControl(/Mark as paid/);

  expect(await screen.findByText('This invoice is still in its workflow.')).toBeOnTheScreen();
});

test('a rejected document names the reason above its details', async () => {
  const team = await server.createTeam();
  const { document, process } = await startInvoiceApproval(team);
  await runStepCommand(team.approver, process, 'reject', { comment: 'Wrong amount.' });
  const app = await renderSignedInApp(server, team.employee);

  app.navigateTo('DocumentDetail', { id: document.id });

  expect(await screen.findByText('Rejected by Marta Zielińska')).toBeOnTheScreen();
  expect(screen.getByText('Wrong amount.')).toBeOnTheScreen();
});

test('the starter cancels the workflow from the document’s menu', async () => {
  const team = await server.createTeam();
  const { document } = await startInvoiceApproval(team);
  await openMenu(team.employee, document);

  await pressControl(/Cancel workflow/);
  await fillField('Reason', 'Sent twice.');
  await pressControl('Cancel workflow');

  await waitForServerDocuments(team.employee, [{ status: 'registered' }]);
});
