import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createProduct, postProduct } from '../support/products.js';
import { getRecord, listValues, patchRecord } from '../support/records.js';
import { pullChanges } from '../support/sync.js';

test('shows an employee the product with its gross price', async t => {
  const { admin, employee } = await createTeam(t);
  const product = await createProduct(admin, { netPrice: '0.5' });

  const { netPrice, vatRate, grossPrice } = await getRecord(employee, '/products', product);

  assert.deepEqual([netPrice, vatRate, grossPrice], ['0.50', '23.00', '0.62']);
});

test('hides a product from another organisation', async t => {
  const { server, admin } = await createTeam(t);
  const product = await createProduct(admin);

  assertProblem(await addTeam(server).admin.get(`/products/${product.id}`), 404, 'not_found');
});

test('lets only an admin create a product', async t => {
  const { approver } = await createTeam(t);

  assertProblem(await postProduct(approver), 403, 'forbidden');
});

test('lets only an admin change a product', async t => {
  const { admin, approver } = await createTeam(t);
  const product = await createProduct(admin);

  const response = await patchRecord(approver, '/products', product, { netPrice: '1.00' });

  assertProblem(response, 403, 'forbidden');
});

test('lets only an admin delete a product', async t => {
  const { admin, approver } = await createTeam(t);
  const product = await createProduct(admin);

  assertProblem(await approver.delete(`/products/${product.id}`), 403, 'forbidden');
});

test('rejects a code that is in use in any letter case', async t => {
  const { admin } = await createTeam(t);
  await createProduct(admin, { code: 'ŁAWA-1' });

  assertFieldError(await postProduct(admin, { code: ' ława-1 ' }), 'code', 'code_in_use');
});

test("accepts another organisation's code", async t => {
  const { server, admin } = await createTeam(t);
  await createProduct(addTeam(server).admin, { code: 'ST-1' });

  assert.equal((await postProduct(admin, { code: 'ST-1' })).status, 201);
});

test('frees the code of a deleted product', async t => {
  const { admin } = await createTeam(t);
  const product = await createProduct(admin, { code: 'ST-1' });

  await admin.delete(`/products/${product.id}`).expect(204);

  assert.equal((await postProduct(admin, { code: 'ST-1' })).status, 201);
});

test('names every invalid field', async t => {
  const { admin } = await createTeam(t);

  const response = await postProduct(admin, {
    name: '',
    code: ' ',
    unit: '',
    netPrice: 'x',
    vatRate: '100',
  });

  assert.deepEqual(
    response.body.errors.map(error => error.field),
    ['name', 'code', 'unit', 'netPrice', 'vatRate'],
  );
});

test('rejects a change from a stale base', async t => {
  const { admin } = await createTeam(t);
  const product = await createProduct(admin);
  await patchRecord(admin, '/products', product, { netPrice: '110.00' }).expect(200);

  const response = await patchRecord(admin, '/products', product, { netPrice: '120.00' });

  assertProblem(response, 409, 'conflict');
});

test('lists products in Polish alphabetical order', async t => {
  const { admin } = await createTeam(t);
  for (const name of ['Żaluzja', 'Montaż', 'Ława', 'Lampa']) await createProduct(admin, { name });

  const names = await listValues(admin, '/products', 'name', { limit: 3 });

  assert.deepEqual(names, ['Lampa', 'Ława', 'Montaż', 'Żaluzja']);
});

test('finds a product by its code', async t => {
  const { admin } = await createTeam(t);
  await createProduct(admin, { code: 'KRZ-20' });
  await createProduct(admin, { code: 'STO-20' });

  assert.deepEqual(await listValues(admin, '/products', 'code', { q: 'krz' }), ['KRZ-20']);
});

test('leaves an archived product out of the active ones', async t => {
  const { admin } = await createTeam(t);
  const product = await createProduct(admin);

  await patchRecord(admin, '/products', product, { active: false }).expect(200);

  assert.deepEqual(await listValues(admin, '/products', 'id', { active: true }), []);
});

test("includes products in an employee's snapshot", async t => {
  const { admin, employee } = await createTeam(t);
  const product = await createProduct(admin);

  const { changes } = await pullChanges(employee);

  assert.deepEqual(changes.find(change => change.id === product.id).record, product);
});
