import { randomUUID } from 'node:crypto';

export async function getRecord(client, path, record) {
  return (await client.get(`${path}/${record.id}`).expect(200)).body;
}

export function patchRecord(client, path, record, fields) {
  return client.patch(`${path}/${record.id}`, { baseUpdatedAt: record.updatedAt, ...fields });
}

/** The `field` of every listed record, across all pages. */
export async function listValues(client, path, field, query = {}) {
  const { items, nextCursor } = (await client.get(path, query).expect(200)).body;
  const laterValues = nextCursor
    ? await listValues(client, path, field, { ...query, cursor: nextCursor })
    : [];
  return [...items.map(item => item[field]), ...laterValues];
}

/** The names of the entries of `clients` that may read `path`, in alphabetical order. */
export async function listReaderNames(clients, path) {
  const names = [];
  for (const [name, client] of Object.entries(clients)) {
    if ((await client.get(path)).status !== 404) names.push(name);
  }
  return names.sort();
}

export function postComment(client, target, fields = {}) {
  return client.post('/comments', {
    id: randomUUID(),
    targetType: 'document',
    targetId: target.id,
    body: 'Checked',
    ...fields,
  });
}

export async function createComment(client, target, fields) {
  return (await postComment(client, target, fields).expect(201)).body;
}

export function postCompany(client, fields = {}) {
  return client.post('/companies', { id: randomUUID(), name: 'Tartak Lis', ...fields });
}

export async function createCompany(client, fields) {
  return (await postCompany(client, fields).expect(201)).body;
}
