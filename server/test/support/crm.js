import { randomUUID } from 'node:crypto';

import { createCompany } from './records.js';

/** Without a `companyId`, the record gets a new company. */
async function postCompanyRecord(client, path, fields) {
  const companyId = fields.companyId ?? (await createCompany(client)).id;
  return client.post(path, { id: randomUUID(), ...fields, companyId });
}

function getCreatedRecord({ status, body }) {
  if (status !== 201) throw new Error(`expected status=201, got status=${status}: ${body.detail}`);
  return body;
}

export function postContact(client, fields) {
  return postCompanyRecord(client, '/contacts', { name: 'Joanna Mazur', ...fields });
}

export function postOpportunity(client, fields) {
  return postCompanyRecord(client, '/opportunities', {
    title: '40 hotel rooms',
    value: '164000.00',
    ...fields,
  });
}

export function postActivity(client, fields) {
  return postCompanyRecord(client, '/activities', {
    type: 'call',
    body: 'Wants a walnut sample.',
    ...fields,
  });
}

export async function createContact(client, fields) {
  return getCreatedRecord(await postContact(client, fields));
}

export async function createOpportunity(client, fields) {
  return getCreatedRecord(await postOpportunity(client, fields));
}

export async function createActivity(client, fields) {
  return getCreatedRecord(await postActivity(client, fields));
}
