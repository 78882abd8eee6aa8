import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createCompany as addCompany } from '../../src/modules/companies/service.js';
import { createDocument, registerDocument } from '../../src/modules/documents/service.js';
import { assertFieldError } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createUserContext } from '../support/createUserContext.js';
import { createContact } from '../support/crm.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { downloadExport, JANUARY, readCsvRows, readXlsxRows } from '../support/exports.js';
import { createCompany } from '../support/records.js';

const FORMULA = '=HYPERLINK("https://example.com";"Open")';
const MULTI_BATCH_ROW_COUNT = 450;
const MULTI_BATCH_STRING_COUNT = 1100;

async function listTitles(client, period = JANUARY) {
  return (await readXlsxRows(client, 'documents', period)).map(row => row.Title);
}

test('writes a CSV with a BOM, semicolons and Polish headings by default', async t => {
  const { employee } = await createTeam(t);
  await createCompany(employee, { name: 'Żuraw' });

  const bytes = await downloadExport(employee, 'companies', { format: 'csv', language: undefined });

  assert.equal(bytes.toString(), '\uFEFFNazwa;NIP;Telefon;Adres;W użyciu\r\nŻuraw;;;;Tak\r\n');
});

for (const [description, readRows, fields, heading, expected] of [
  [
    'a negative amount as a number in XLSX',
    readXlsxRows,
    { amountGross: '-1234.50' },
    'Gross amount',
    -1234.5,
  ],
  [
    'a negative amount with a decimal comma in CSV',
    readCsvRows,
    { amountGross: '-1234.50' },
    'Gross amount',
    '-1234,50',
  ],
  ['a date as a date in XLSX', readXlsxRows, {}, 'Document date', new Date('2027-01-08')],
  ['a date in ISO form in CSV', readCsvRows, {}, 'Document date', '2027-01-08'],
  ['a formula as text in XLSX', readXlsxRows, { title: FORMULA }, 'Title', FORMULA],
  ['a formula after an apostrophe in CSV', readCsvRows, { title: FORMULA }, 'Title', `'${FORMULA}`],
  ['leading zeros as text in XLSX', readXlsxRows, { externalNumber: '007' }, 'Their number', '007'],
  [
    'text without the characters that XML forbids',
    readXlsxRows,
    { description: 'A\uFFFEB🌲' },
    'Description',
    'AB🌲',
  ],
  ['markup as text in XLSX', readXlsxRows, { title: '<r>A & B</r>' }, 'Title', '<r>A & B</r>'],
  [
    'a line break inside one CSV cell',
    readCsvRows,
    { description: 'A\n=B' },
    'Description',
    'A\n=B',
  ],
]) {
  test(`writes ${description}`, async t => {
    const { employee } = await createTeam(t);
    await createRegisteredDocument(employee, fields);

    const [row] = await readRows(employee, 'documents', JANUARY);

    assert.deepEqual(row[heading], expected);
  });
}

for (const [format, readRows, expected] of [
  ['XLSX', readXlsxRows, '+48601234567'],
  ['CSV', readCsvRows, '(+48) 601234567'],
]) {
  test(`writes a phone number as text in ${format}`, async t => {
    const { employee } = await createTeam(t);
    await createContact(employee, { phone: '+48601234567' });

    assert.equal((await readRows(employee, 'contacts'))[0].Phone, expected);
  });
}

test("dates a registration in the organisation's time zone", async t => {
  const { server, employee } = await createTeam(t);
  server.clock.setNow('2027-01-31T23:30:00Z');
  await createRegisteredDocument(employee);

  assert.equal(
    (await readCsvRows(employee, 'documents', JANUARY))[0]['Registered on'],
    '2027-02-01',
  );
});

test("includes the period's first and last day, in date order", async t => {
  const { employee } = await createTeam(t);
  for (const docDate of ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31']) {
    await createRegisteredDocument(employee, { docDate, title: docDate });
  }

  assert.deepEqual(await listTitles(employee), ['2027-01-01', '2027-01-31']);
});

test('leaves out drafts and documents that the user may not read', async t => {
  const { server, employee, colleague } = await createTeam(t);
  await createRegisteredDocument(employee, { title: 'Own' });
  await createDraft(employee);
  await createRegisteredDocument(colleague);
  await createRegisteredDocument(addTeam(server).employee);

  assert.deepEqual(await listTitles(employee), ['Own']);
});

test('writes each document once across batches', async t => {
  const team = await createTeam(t);
  const context = createUserContext(team.server, team.admin);
  const titles = Array.from({ length: MULTI_BATCH_ROW_COUNT }, (_, index) => `Letter ${index}`);
  titles.forEach((title, index) => {
    const id = randomUUID();
    createDocument(context, {
      id,
      title,
      type: 'incoming',
      docDate: index < 300 ? '2027-01-08' : '2027-01-09',
    });
    registerDocument(context, id, {});
  });

  assert.deepEqual(await listTitles(team.admin), titles);
});

test('writes each distinct text of a workbook across batches', async t => {
  const team = await createTeam(t);
  const names = Array.from(
    { length: MULTI_BATCH_STRING_COUNT },
    (_, index) => `Firma ${1000 + index}`,
  );
  for (const name of names) {
    addCompany(createUserContext(team.server, team.admin), { id: randomUUID(), name });
  }

  assert.deepEqual(
    (await readXlsxRows(team.admin, 'companies')).map(row => row.Name),
    names,
  );
});

test('writes each company once across batches', async t => {
  const team = await createTeam(t);
  for (let index = 0; index < MULTI_BATCH_ROW_COUNT; index += 1) {
    addCompany(createUserContext(team.server, team.admin), { id: randomUUID(), name: 'Same name' });
  }

  assert.equal((await readCsvRows(team.admin, 'companies')).length, MULTI_BATCH_ROW_COUNT);
});

test('reports a period without readable documents as empty', async t => {
  const { employee, colleague } = await createTeam(t);
  await createRegisteredDocument(colleague);

  const { body } = await employee.get('/exports/documents/summary', { ...JANUARY, format: 'csv' });

  assert.deepEqual(body, {
    fileName: 'Rejestr dokumentów 2027-01-01_2027-01-31.csv',
    mimeType: 'text/csv',
    isEmpty: true,
  });
});

for (const [query, field, code] of [
  [{ to: '2027-01-31' }, 'from', 'required'],
  [{ from: '2027-02-01', to: '2027-01-31' }, 'to', 'period_reversed'],
  [{ ...JANUARY, to: '2027-02-30' }, 'to', 'invalid'],
  [{ ...JANUARY, format: 'pdf' }, 'format', 'invalid'],
]) {
  test(`rejects an export whose ${field} is ${code}`, async t => {
    const { employee } = await createTeam(t);

    assertFieldError(await employee.get('/exports/documents', query), field, code);
  });
}
