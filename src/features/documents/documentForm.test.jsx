import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createRegisteredDocument, PDF_BYTES } from '../../../test/server/fixtures/documents';
import {
  createTemplate,
  runStepCommand,
  startProcess,
} from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

const TITLE_REJECTION = {
  method: 'POST',
  pathPrefix: '/documents',
  status: 422,
  problem: { errors: [{ field: 'title', code: 'name_too_long' }] },
};

async function fillInvoiceForm(user) {
  const app = await renderSignedInApp(server, user);
  app.navigateTo('DocumentForm');
  await fillField('Title', 'Oak boards');
  await pressControl('Invoice', 'radio');
  return app;
}

async function openEditForm(user, document) {
  const app = await renderSignedInApp(server, user);
  app.navigateTo('DocumentForm', { id: document.id });
  await screen.findByDisplayValue(document.title);
  return app;
}

async function attachPdfInForm({ files, pickers }) {
  const file = { fileName: 'Zażółć.pdf', mimeType: 'application/pdf', bytes: PDF_BYTES };
  pickers.setNextFiles([files.createCacheFile(file)]);
  await pressControl('Add attachment');
  await pressControl(/Choose a file/);
  await screen.findByText(file.fileName);
}

async function listDocuments(user) {
  return (await user.api.get('/documents')).items;
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

/** The invoice and its PDF are saved offline and rejected later. The picker's copy is gone by then. */
async function reopenFailedInvoice(user) {
  const app = await fillInvoiceForm(user);
  await attachPdfInForm(app.platform);
  await app.setOnline(false);
  await pressControl('Save and register');
  await findHeading('pending number');
  app.platform.files.purgeCache();
  await server.addFault(TITLE_REJECTION);
  await app.setOnline(true);
  await pressControl('Review');
  await pressControl('Edit my version');
  await screen.findByDisplayValue('Oak boards');
}

test('acceptance check 2: a draft invoice saved as registered gets the number INV/2026/1', async () => {
  await server.setNow('2026-06-15T09:00:00Z');
  const { employee } = await server.createTeam();
  await fillInvoiceForm(employee);
  await pressControl('Save draft');
  await pressControl('Edit');

  await pressControl('Save and register');

  expect(await findHeading('INV/2026/1')).toBeOnTheScreen();
});

test('a document registered offline shows "pending number" until it syncs', async () => {
  const { employee } = await server.createTeam();
  const app = await fillInvoiceForm(employee);
  await app.setOnline(false);

  await pressControl('Save and register');
  expect(await findHeading('pending number')).toBeOnTheScreen();

  await app.setOnline(true);
  expect(await findHeading('INV/2027/1')).toBeOnTheScreen();
});

test('an attached PDF reaches the server with the same name and bytes', async () => {
  const { employee } = await server.createTeam();
  const app = await fillInvoiceForm(employee);
  await attachPdfInForm(app.platform);

  await pressControl('Save and register');

  await findHeading('INV/2027/1');
  const [{ versions }] = await listDocuments(employee);
  expect(versions.map(version => version.fileName)).toEqual(['Zażółć.pdf']);
  expect(Buffer.from(await employee.api.downloadFile(versions[0].fileKey))).toEqual(PDF_BYTES);
});

test('a counterparty created offline shows at once and syncs with the document', async () => {
  const { employee } = await server.createTeam();
  const app = await fillInvoiceForm(employee);
  await app.setOnline(false);
  await pressControl('Counterparty');
  await pressControl('Add company');
  await fillField('Company name', 'Tartak Żywiec');
  await pressControl('Save company');
  await screen.findByText('Tartak Żywiec');

  await pressControl('Save and register');
  await findHeading('pending number');
  expect(screen.getByText('Tartak Żywiec')).toBeOnTheScreen();

  await app.setOnline(true);
  await findHeading('INV/2027/1');
  expect(await listDocuments(employee)).toMatchObject([{ counterpartyName: 'Tartak Żywiec' }]);
});

test('the chosen workflow starts on registration', async () => {
  const { admin, employee } = await server.createTeam();
  await createTemplate(admin);
  await fillInvoiceForm(employee);
  await pressControl('Workflow');
  await pressControl(/Two-step approval/, 'radio');
  await screen.findByText('The workflow starts only if you register.');

  await pressControl('Save and register');

  await findHeading('INV/2027/1');
  await waitFor(async () =>
    expect(await listDocuments(employee)).toMatchObject([{ status: 'in_workflow' }]),
  );
});

test('a 422 shows under its field', async () => {
  const { employee } = await server.createTeam();
  await fillInvoiceForm(employee);
  await server.addFault(TITLE_REJECTION);

  await pressControl('Save and register');

  expect(await screen.findByText('Use up to 200 characters.')).toBeOnTheScreen();
});

test('the attempt after a 422 saves one document with its file', async () => {
  const { employee } = await server.createTeam();
  const app = await fillInvoiceForm(employee);
  await attachPdfInForm(app.platform);
  await server.addFault(TITLE_REJECTION);
  await pressControl('Save and register');
  await screen.findByText('Use up to 200 characters.');

  await pressControl('Save and register');

  await findHeading('INV/2027/1');
  expect(await listDocuments(employee)).toMatchObject([{ versions: [{ versionNo: 1 }] }]);
});

test('an edit that conflicts with another user’s is reported as overwritten', async () => {
  const { admin, employee } = await server.createTeam();
  const document = await createRegisteredDocument(employee);
  await openEditForm(employee, document);
  await fillField('Title', 'Beech boards');
  await admin.api.patch(`/documents/${document.id}`, {
    title: 'Pine boards',
    baseUpdatedAt: document.updatedAt,
  });

  await pressControl('Save');

  expect(await screen.findByText('Your change to Beech boards was overwritten')).toBeOnTheScreen();
  expect(await listDocuments(employee)).toMatchObject([{ title: 'Pine boards' }]);
});

test('a reopened change that is rejected again stays in Settings', async () => {
  const { employee } = await server.createTeam();
  await reopenFailedInvoice(employee);
  await server.addFault({ method: 'POST', pathPrefix: '/documents', status: 422 });
  await pressControl('Save and register');
  await screen.findByText('The server didn’t accept this change.');

  await pressControl('Back');

  await pressControl('Edit my version');
  expect(await screen.findByDisplayValue('Oak boards')).toBeOnTheScreen();
});

test('Back does not close the form during a save', async () => {
  const { employee } = await server.createTeam();
  await fillInvoiceForm(employee);
  await server.addFault({ type: 'hold', method: 'POST', pathPrefix: '/documents' });
  await pressControl('Save and register');
  await screen.findByRole('button', { name: 'Save and register', busy: true });

  await pressControl('Back');

  expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
  expect(screen.getByDisplayValue('Oak boards')).toBeOnTheScreen();
});

test('a failed change reopens the form with its input and its file', async () => {
  const { employee } = await server.createTeam();
  await reopenFailedInvoice(employee);

  await pressControl('Save and register');

  await findHeading('INV/2027/1');
  expect(await listDocuments(employee)).toMatchObject([
    { title: 'Oak boards', versions: [{ fileName: 'Zażółć.pdf' }] },
  ]);
});

test('changing an approved document asks first, then returns it to registered', async () => {
  const { admin, approver, employee } = await server.createTeam();
  const document = await createRegisteredDocument(employee);
  const steps = [{ name: 'Approve the cost', assigneeRole: 'approver' }];
  const template = await createTemplate(admin, { steps });
  await runStepCommand(approver, await startProcess(employee, { template, document }), 'approve');
  await openEditForm(employee, document);
  await fillField('Gross amount', '1 234,56');

  await pressControl('Save');
  await pressControl('Change it');

  await waitFor(async () =>
    expect(await listDocuments(employee)).toMatchObject([
      { status: 'registered', amountGross: '1234.56', currency: 'PLN' },
    ]),
  );
});
