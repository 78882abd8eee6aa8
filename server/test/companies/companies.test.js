import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import {
  createCompany,
  getRecord,
  listValues,
  patchRecord,
  postCompany,
} from '../support/records.js';

for (const [field, input, expected] of [
  ['phone', '601 234 567', '+48601234567'],
  ['taxId', 'PL 526-025-02-74', '5260250274'],
  ['taxId', '1234567890', '1234567890'],
  ['address', ' ', null],
]) {
  test(`stores the ${field} "${input}" as ${expected}`, async t => {
    const { employee } = await createTeam(t);

    assert.equal((await createCompany(employee, { [field]: input }))[field], expected);
  });
}

for (const [field, input, code] of [
  ['name', '', 'required'],
  ['phone', '12', 'invalid_phone'],
  ['phone', '601 234 567 ext. 2', 'invalid_phone'],
  ['taxId', '123', 'invalid_tax_id'],
]) {
  test(`rejects the ${field} "${input}"`, async t => {
    const { employee } = await createTeam(t);

    assertFieldError(await postCompany(employee, { [field]: input }), field, code);
  });
}

test('lists every company that has a tax ID', async t => {
  const { employee } = await createTeam(t);
  await createCompany(employee, { name: 'A', taxId: '5260250274' });
  await createCompany(employee, { name: 'B', taxId: '5260250274' });
  await createCompany(employee, { name: 'C' });

  assert.deepEqual(await listValues(employee, '/companies', 'name', { taxId: '5260250274' }), [
    'A',
    'B',
  ]);
});

test('pages companies in Polish alphabetical order', async t => {
  const { employee } = await createTeam(t);
  for (const name of ['Żak', 'Maj', 'Łuk', 'Zych', 'Lis']) await createCompany(employee, { name });

  assert.deepEqual(await listValues(employee, '/companies', 'name', { limit: 2, active: true }), [
    'Lis',
    'Łuk',
    'Maj',
    'Zych',
    'Żak',
  ]);
});

for (const q of ['lodz', '526-025-02-74', '601 234 567', '+48 601 234']) {
  test(`finds a company by "${q}"`, async t => {
    const { employee } = await createTeam(t);
    const { id } = await createCompany(employee, {
      address: 'Łódź',
      taxId: '5260250274',
      phone: '601234567',
    });
    await createCompany(employee);

    assert.deepEqual(await listValues(employee, '/companies', 'id', { q }), [id]);
  });
}

test('lets any colleague edit a company', async t => {
  const { employee, colleague } = await createTeam(t);
  const company = await createCompany(employee);

  await patchRecord(colleague, '/companies', company, { name: 'Żubr' });

  assert.equal((await getRecord(employee, '/companies', company)).name, 'Żubr');
});

for (const query of [{}, { q: 'tartak' }]) {
  test(`lists no company of another organisation for ${JSON.stringify(query)}`, async t => {
    const { server, employee } = await createTeam(t);
    await createCompany(employee);

    assert.deepEqual(await listValues(addTeam(server).admin, '/companies', 'id', query), []);
  });
}

test("refuses an edit of another organisation's company", async t => {
  const { server, employee } = await createTeam(t);
  const company = await createCompany(employee);

  const response = await patchRecord(addTeam(server).admin, '/companies', company, {
    name: 'Żubr',
  });

  assertProblem(response, 404, 'not_found');
});
