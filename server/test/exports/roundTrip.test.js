import { SPREADSHEET_COLUMNS } from '@parafa/domain/spreadsheetColumns';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addTeam, createTeam } from '../support/createTeam.js';
import { createContact } from '../support/crm.js';
import { downloadExport } from '../support/exports.js';
import { importFile, listFieldValues } from '../support/imports.js';
import { createProduct } from '../support/products.js';
import { createCompany } from '../support/records.js';

const KINDS = ['companies', 'contacts', 'products'];

async function createRecords(admin) {
  const sawmill = await createCompany(admin, {
    name: 'Tartak "Żywiec"; sp. z o.o.',
    taxId: '0123456789',
    phone: '+48601234567',
    address: 'ul. Leśna 4\n34-300 Żywiec',
  });
  await createCompany(admin, { name: 'Tartak Oddział Łódź', taxId: sawmill.taxId });
  const formula = await createCompany(admin, { name: '=1+1', phone: '+4930901820' });
  const archived = await createCompany(admin, { name: "'-Łoś & <Syn>" });
  await admin.post(`/companies/${archived.id}/archive`).expect(200);
  await createContact(admin, {
    companyId: sawmill.id,
    role: '@zakupy',
    phone: '+48225550123',
    email: 'joanna@example.com',
  });
  await createContact(admin, { companyId: formula.id, name: 'Jan_x0041_Maj' });
  await createProduct(admin, { code: '007', name: 'Stół', netPrice: '1234.50', vatRate: '23' });
  await createProduct(admin, {
    code: '1E5',
    name: '+ montaż',
    kind: 'service',
    netPrice: '0.00',
    vatRate: '0',
  });
  await createProduct(admin, {
    code: 'K-1',
    name: 'Krzesło',
    netPrice: '9999999.99',
    vatRate: '0.5',
    active: false,
  });
}

async function listRecordValues(admin) {
  const values = [];
  for (const kind of KINDS) {
    values.push(
      await listFieldValues(
        admin,
        kind,
        SPREADSHEET_COLUMNS[kind].map(column => column.field),
      ),
    );
  }
  return values;
}

for (const [format, language] of [
  ['csv', 'pl'],
  ['csv', 'en'],
  ['xlsx', 'pl'],
  ['xlsx', 'en'],
]) {
  test(`imports its own ${format} export in ${language} into another organisation unchanged`, async t => {
    const { server, admin } = await createTeam(t);
    await createRecords(admin);
    const otherAdmin = addTeam(server).admin;

    for (const kind of KINDS) {
      await importFile(otherAdmin, kind, await downloadExport(admin, kind, { format, language }));
    }

    assert.deepEqual(await listRecordValues(otherAdmin), await listRecordValues(admin));
  });
}
