import { screen, waitFor } from '@testing-library/react-native';

import { buildInvoiceXml } from '../../../server/test/support/invoiceXml';
import { fillField, openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createCompany } from '../../../test/server/fixtures/companies';
import { createDraft, createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { INVOICE_FILE } from '../../../test/server/fixtures/invoices';
import { createTemplate } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

const DUPLICATE_QUESTION = /is in the register as INV\/\d+\/1\./;

async function openNewForm(user) {
  const app = await renderSignedInApp(server, user);
  app.navigateTo('DocumentForm');
  return app;
}

async function pickFile({ platform }, file = INVOICE_FILE) {
  platform.pickers.setNextFiles([platform.files.createCacheFile(file)]);
  await pressControl('Add attachment');
  await pressControl(/Choose a file/);
}

async function pickInvoice(app) {
  await pickFile(app);
  await screen.findByText('Filled in from the invoice');
}

async function registerFromForm(user) {
  await pressControl('Save and register');
  await screen.findByRole('heading', { name: /^INV\// });
  return (await user.api.get('/documents')).items[0];
}

/** A colleague has registered the invoice of `INVOICE_FILE`, and the employee may not read it. */
async function createDuplicateFixture() {
  const team = await server.createTeam();
  const company = await createCompany(team.colleague, { taxId: '5537993084' });
  const fields = { counterpartyId: company.id, externalNumber: 'fv12/01/27' };
  await createRegisteredDocument(team.colleague, fields);
  return { ...team, fields };
}

async function openDraftDetail(user, fields) {
  const draft = await createDraft(user, fields);
  const app = await renderSignedInApp(server, user);
  app.navigateTo('DocumentDetail', { id: draft.id });
  return draft;
}

test('fills the form from an invoice, with the company that has its tax ID', async () => {
  const { employee } = await server.createTeam();
  const company = await createCompany(employee, { name: 'Sawmill', taxId: '5537993084' });

  await pickInvoice(await openNewForm(employee));

  expect(await registerFromForm(employee)).toMatchObject({
    type: 'invoice',
    title: 'Invoice FV 12/01/27',
    counterpartyId: company.id,
    externalNumber: 'FV 12/01/27',
    docDate: '2027-01-08',
    amountGross: '1230.00',
    currency: 'EUR',
    dueDate: '2027-01-22',
    versions: [{ sizeBytes: INVOICE_FILE.bytes.length }],
  });
});

test('finds a seller that only the server has', async () => {
  const { employee } = await server.createTeam();
  const app = await openNewForm(employee);
  await server.addFault({ pathPrefix: '/sync', status: 500, count: null });
  await createCompany(employee, { name: 'Sawmill', taxId: '5537993084' });

  await pickInvoice(app);

  expect(await screen.findByText('Sawmill')).toBeOnTheScreen();
});

test('adds an unknown seller as the counterparty on request', async () => {
  const { employee } = await server.createTeam();
  await pickInvoice(await openNewForm(employee));

  await pressControl('Add company');
  await pressControl('Save company');
  await waitFor(() => expect(screen.queryByText('Add company')).not.toBeOnTheScreen());

  const { counterpartyId } = await registerFromForm(employee);
  expect(await employee.api.get(`/companies/${counterpartyId}`)).toMatchObject({
    name: 'Tartak Żywiec',
    taxId: '5537993084',
    address: 'ul. Leśna 14, 34-300 Żywiec',
  });
});

test("takes the buyer of the organisation's own invoice as the counterparty", async () => {
  const { employee } = await server.createTeam();
  const organisation = await employee.api.get('/organisation');
  await createCompany(employee, { name: 'Hotel Bałtyk', taxId: '5260250274' });
  const bytes = buildInvoiceXml({
    sellerName: `${organisation.name} Sp. z o.o.`,
    buyerName: 'Hotel',
  });

  await pickFile(await openNewForm(employee), { ...INVOICE_FILE, bytes });

  expect(await screen.findByText('Hotel Bałtyk')).toBeOnTheScreen();
});

test('replaces a typed title only on request', async () => {
  const { employee } = await server.createTeam();
  const app = await openNewForm(employee);
  await fillField('Title', 'Oak boards');
  await pickInvoice(app);
  expect(screen.getByDisplayValue('Oak boards')).toBeOnTheScreen();

  await pressControl('Replace');

  expect(await screen.findByDisplayValue('Invoice FV 12/01/27')).toBeOnTheScreen();
});

test('says offline that the file is attached and the form can be typed', async () => {
  const { employee } = await server.createTeam();
  const app = await openNewForm(employee);
  await app.setOnline(false);

  await pickInvoice(app);

  expect(screen.getByText(/The file is attached, and you can type/)).toBeOnTheScreen();
});

test('keeps a broken file attached and names the cause', async () => {
  const { employee } = await server.createTeam();

  await pickFile(await openNewForm(employee), { ...INVOICE_FILE, bytes: '<Faktura><Fa>' });

  expect(await screen.findByText(/The XML is damaged or incomplete/)).toBeOnTheScreen();
  expect(screen.getByText(INVOICE_FILE.fileName)).toBeOnTheScreen();
});

test('asks before the form registers a duplicate', async () => {
  const { employee } = await createDuplicateFixture();
  await pickInvoice(await openNewForm(employee));

  await pressControl('Save and register');

  expect(await screen.findByText(DUPLICATE_QUESTION)).toBeOnTheScreen();
  expect((await employee.api.get('/documents')).items).toEqual([]);
});

test('registers a duplicate from its detail after confirmation, and marks it', async () => {
  const { employee, fields } = await createDuplicateFixture();
  await openDraftDetail(employee, fields);

  await pressControl('Register');
  await pressControl('Register anyway');

  expect(await screen.findByText(/^Possible duplicate of INV\/\d+\/1$/)).toBeOnTheScreen();
});

test('asks before a workflow registers a duplicate draft', async () => {
  const { admin, employee, fields } = await createDuplicateFixture();
  await createTemplate(admin);
  await openDraftDetail(employee, fields);
  await pressControl('More actions');
  await pressControl('Start workflow');
  await pressControl(/^Template/);
  await pressControl(/Two-step approval/, 'radio');

  await pressControl('Start');

  expect(await screen.findByText(DUPLICATE_QUESTION)).toBeOnTheScreen();
});

test('asks offline about a duplicate that is on the phone', async () => {
  const { colleague } = await createDuplicateFixture();
  const app = await openNewForm(colleague);
  await app.setOnline(false);
  await pickInvoice(app);

  await pressControl('Save and register');

  expect(await screen.findByText(DUPLICATE_QUESTION)).toBeOnTheScreen();
});

test('marks the row of a duplicate that was registered offline', async () => {
  const { employee } = await createDuplicateFixture();
  const app = await renderSignedInApp(server, employee);
  await openTab('Documents');
  await app.setOnline(false);
  app.navigateTo('DocumentForm');
  await pickInvoice(app);
  await pressControl('Save and register');
  await screen.findByRole('heading', { name: 'pending number' });
  await pressControl('Back');

  await app.setOnline(true);

  expect(await screen.findByText('Duplicate')).toBeOnTheScreen();
});
