import { randomUUID } from 'node:crypto';

export function postDocument(client, fields = {}) {
  return client.post('/documents', {
    id: randomUUID(),
    title: 'Oak boards',
    type: 'invoice',
    docDate: '2027-01-08',
    ...fields,
  });
}

export async function createDraft(client, fields) {
  return (await postDocument(client, fields).expect(201)).body;
}

export async function createRegisteredDocument(client, fields) {
  const draft = await createDraft(client, fields);
  return (await client.post(`/documents/${draft.id}/register`).expect(200)).body;
}

export function postSharing(client, document, fields) {
  return client.post(`/documents/${document.id}/share`, {
    isSharedWithCompany: false,
    sharedWithUserIds: [],
    ...fields,
  });
}
