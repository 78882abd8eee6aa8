import { randomUUID } from 'node:crypto';

export function postProduct(client, fields) {
  const id = randomUUID();
  const product = { id, code: id, name: 'Oak table', unit: 'pcs', netPrice: '100', vatRate: '23' };
  return client.post('/products', { ...product, ...fields });
}

export async function createProduct(client, fields) {
  return (await postProduct(client, fields).expect(201)).body;
}
