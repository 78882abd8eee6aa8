import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addTeam, createTeam } from '../support/createTeam.js';
import { buildWorkbook, importFile, listFieldValues } from '../support/imports.js';

const FILES = {
  companies: 'Nazwa;NIP\nAlfa;5260250274\nBeta;',
  contacts: 'Imię i nazwisko;Firma\nAnna Lis;Gamma\nJan Kos;Gamma',
  products: 'Kod;Nazwa;J.m.;Cena netto;VAT\nA;Deska;szt.;10;23\nB;Klej;l;5;8',
  users: 'Imię i nazwisko;E-mail\nAnna Lis;anna@example.pl\nJan Kos;jan@example.pl',
};
const USER_HEADER = 'Imię i nazwisko;E-mail;Rola;Przełożony';

for (const [kind, content] of Object.entries(FILES)) {
  test(`adds no ${kind} when the same file is imported twice`, async t => {
    const { admin } = await createTeam(t);
    await importFile(admin, 'companies', 'Nazwa\nGamma');
    const firstResult = await importFile(admin, kind, content);

    const result = await importFile(admin, kind, content);

    assert.deepEqual([firstResult.createdCount, result.createdCount], [2, 0]);
    assert.deepEqual(
      result.errors,
      [2, 3].map(row => ({ row, field: null, code: 'duplicate' })),
    );
  });
}

test('stores a tax ID and a phone as the form does', async t => {
  const { admin } = await createTeam(t);
  const rows = [
    ['Nazwa', 'NIP', 'Telefon'],
    ['Alfa', 'PL 526-025-02-74', '(22) 555-01-20'],
    ['Beta', 7740001454, 48601234567],
  ];

  await importFile(admin, 'companies', await buildWorkbook({ Firmy: rows }));

  assert.deepEqual(await listFieldValues(admin, 'companies', ['taxId', 'phone']), [
    ['5260250274', '+48225550120'],
    ['7740001454', '+48601234567'],
  ]);
});

test('imports the valid rows around an invalid one', async t => {
  const { admin } = await createTeam(t);

  await importFile(admin, 'companies', 'Nazwa;NIP\nAlfa;\n;526025027\nBeta;');

  assert.deepEqual(await listFieldValues(admin, 'companies', ['name']), [['Alfa'], ['Beta']]);
});

test('lists each error of an invalid row', async t => {
  const { admin } = await createTeam(t);

  const { errors } = await importFile(admin, 'companies', 'Nazwa;NIP\nAlfa;\n;526025027');

  assert.deepEqual(errors, [
    { row: 3, field: 'name', code: 'required' },
    { row: 3, field: 'taxId', code: 'invalid_tax_id' },
  ]);
});

test('skips a company whose tax ID is stored under another name', async t => {
  const { admin } = await createTeam(t);
  await importFile(admin, 'companies', FILES.companies);

  const { errors } = await importFile(admin, 'companies', 'Nazwa;NIP\nAlfa SA;526-025-02-74');

  assert.deepEqual(errors, [{ row: 2, field: null, code: 'duplicate' }]);
});

test("skips a company that repeats an earlier row's name, unless their tax IDs differ", async t => {
  const { admin } = await createTeam(t);
  const content = 'Nazwa;NIP\nAlfa;5260250274\nalfa;526-025-02-74\nALFA;\nAlfa;7740001454';

  const { errors } = await importFile(admin, 'companies', content);

  assert.deepEqual(
    errors,
    [3, 4].map(row => ({ row, field: null, code: 'duplicate_in_file' })),
  );
});

test("does not treat another organisation's company as a duplicate", async t => {
  const { server, admin } = await createTeam(t);
  await importFile(addTeam(server).admin, 'companies', FILES.companies);

  assert.equal((await importFile(admin, 'companies', FILES.companies)).createdCount, 2);
});

test('archives a company that the file marks as not in use', async t => {
  const { admin } = await createTeam(t);

  await importFile(admin, 'companies', 'Nazwa;W użyciu\nAlfa;Nie');

  assert.deepEqual(await listFieldValues(admin, 'companies', ['active']), [[false]]);
});

test("finds a contact's company by tax ID or by name", async t => {
  const { admin } = await createTeam(t);
  await importFile(admin, 'companies', FILES.companies);

  await importFile(admin, 'contacts', 'Name;Company;NIP\nAnna;Alfa SA;526-025-02-74\nJan;beta;');

  assert.deepEqual(await listFieldValues(admin, 'contacts', ['companyName']), [['Alfa'], ['Beta']]);
});

test('skips a contact whose company is unknown or ambiguous', async t => {
  const { admin } = await createTeam(t);
  await importFile(admin, 'companies', 'Nazwa;NIP\nAlfa;5260250274\nAlfa;7740001454');

  const { errors } = await importFile(admin, 'contacts', 'Name;Company\nAnna;Beta\nJan;Alfa');

  assert.deepEqual(
    errors.map(error => error.code),
    ['company_not_found', 'company_ambiguous'],
  );
});

test("reads a product's price, rate and kind as people write them", async t => {
  const { admin } = await createTeam(t);

  await importFile(
    admin,
    'products',
    'Kod;Nazwa;J.m.;Cena netto;VAT;Rodzaj\nM;Montaż;h;1 234,5;23%;usługa',
  );

  assert.deepEqual(await listFieldValues(admin, 'products', ['netPrice', 'vatRate', 'kind']), [
    ['1234.50', '23.00', 'service'],
  ]);
});

test('finds a manager who comes later in the file', async t => {
  const { admin } = await createTeam(t);

  await importFile(
    admin,
    'users',
    `${USER_HEADER}\nJan;jan@example.pl;;EWA@example.pl\nEwa;ewa@example.pl;Akceptujący;`,
  );

  const [jan, ewa] = (await admin.get('/users')).body.items;
  assert.deepEqual([jan.displayName, jan.managerId], ['Jan', ewa.id]);
});

test('skips users who manage each other', async t => {
  const { admin } = await createTeam(t);
  const content = `${USER_HEADER}\nJan;jan@example.pl;approver;ewa@example.pl\nEwa;ewa@example.pl;approver;jan@example.pl`;

  const { errors } = await importFile(admin, 'users', content);

  assert.deepEqual(
    errors,
    [2, 3].map(row => ({ row, field: 'managerEmail', code: 'manager_not_found' })),
  );
});

test('skips a user whose manager cannot approve', async t => {
  const { admin, employee } = await createTeam(t);

  const { errors } = await importFile(
    admin,
    'users',
    `${USER_HEADER}\nJan;jan@example.pl;;${employee.email}`,
  );

  assert.deepEqual(errors, [{ row: 2, field: 'managerEmail', code: 'approver_required' }]);
});

test('predicts the result of an import in a dry run', async t => {
  const { admin } = await createTeam(t);
  const content = `${USER_HEADER}\nJan;jan@example.pl;;ewa@example.pl\nEwa;ewa@example.pl;admin;\nJan;JAN@example.pl;;\nOla;ola;szef;`;

  const preview = await importFile(admin, 'users', content, { dryRun: true });

  assert.equal(preview.createdCount, 2);
  assert.deepEqual(await importFile(admin, 'users', content), preview);
});

for (const [header, line] of [
  ['Nazwisko;Imię', 'Lis;Anna'],
  ['Name;Surname', 'Anna;Lis'],
  ['Imię i nazwisko;Nazwisko', 'Anna Lis;Lis'],
]) {
  test(`builds a contact's full name from the columns ${header}`, async t => {
    const { admin } = await createTeam(t);
    await importFile(admin, 'companies', FILES.companies);

    await importFile(admin, 'contacts', `${header};Firma\n${line};Alfa`);

    assert.deepEqual(await listFieldValues(admin, 'contacts', ['name']), [['Anna Lis']]);
  });
}

test('imports a company called Total from the last row', async t => {
  const { admin } = await createTeam(t);

  await importFile(admin, 'companies', 'Nazwa;W użyciu\nTotal;Tak');

  assert.deepEqual(await listFieldValues(admin, 'companies', ['name']), [['Total']]);
});
