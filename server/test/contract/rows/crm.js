import { randomUUID } from 'node:crypto';

import { allowOnly, EVERYONE, OWNER_MANAGER_ADMIN } from '../support/actors.js';
import { buildListRows, buildReadRows, buildSearchQuery } from '../support/buildRows.js';

function buildCompanyReference({ company }) {
  return { companyId: company.id };
}

function buildContactReference({ company, contact }) {
  return { companyId: company.id, contactId: contact.id };
}

export const CRM_ROWS = [
  ...buildListRows('listCompanies', 'company', [buildSearchQuery]),
  ...buildReadRows('getCompany', ['company']),
  {
    operationId: 'createCompany',
    creates: 'company',
    body: () => ({ id: randomUUID(), name: 'Tartak Lis' }),
    statuses: { 201: EVERYONE },
  },
  {
    operationId: 'updateCompany',
    record: 'company',
    body: () => ({ name: 'Renamed' }),
    statuses: { 200: EVERYONE },
  },
  { operationId: 'deleteCompany', record: 'company', statuses: { 200: EVERYONE } },
  { operationId: 'archiveCompany', record: 'company', statuses: { 200: EVERYONE } },
  { operationId: 'unarchiveCompany', record: 'company', statuses: { 200: EVERYONE } },

  ...buildListRows('listContacts', 'contact', [buildSearchQuery, buildCompanyReference]),
  ...buildReadRows('getContact', ['contact']),
  {
    operationId: 'createContact',
    creates: 'contact',
    body: ({ company }) => ({ id: randomUUID(), companyId: company.id, name: 'Joanna Mazur' }),
    statuses: { 201: EVERYONE },
  },
  {
    operationId: 'updateContact',
    record: 'contact',
    body: buildCompanyReference,
    statuses: { 200: EVERYONE },
  },
  { operationId: 'deleteContact', record: 'contact', statuses: { 204: EVERYONE } },

  ...buildListRows('listOpportunities', 'opportunity', [buildSearchQuery, buildCompanyReference]),
  ...buildReadRows('getOpportunity', ['opportunity']),
  {
    operationId: 'createOpportunity',
    creates: 'opportunity',
    body: ({ company }) => ({
      id: randomUUID(),
      companyId: company.id,
      title: 'Desks',
      value: '9.00',
    }),
    statuses: { 201: EVERYONE },
  },
  {
    operationId: 'updateOpportunity',
    record: 'opportunity',
    body: ({ company }) => ({ companyId: company.id, stage: 'won' }),
    statuses: allowOnly(OWNER_MANAGER_ADMIN),
  },
  {
    operationId: 'deleteOpportunity',
    record: 'opportunity',
    statuses: allowOnly(OWNER_MANAGER_ADMIN, 204),
  },

  ...buildListRows('listActivities', 'activity', [
    buildSearchQuery,
    buildCompanyReference,
    ({ contact }) => ({ contactId: contact.id }),
  ]),
  ...buildReadRows('getActivity', ['activity']),
  {
    operationId: 'createActivity',
    creates: 'activity',
    body: records => ({
      id: randomUUID(),
      type: 'call',
      body: 'Called',
      ...buildContactReference(records),
    }),
    statuses: { 201: EVERYONE },
  },
  {
    operationId: 'updateActivity',
    record: 'activity',
    body: records => ({ body: 'Corrected', ...buildContactReference(records) }),
    statuses: allowOnly(['employee']),
  },
  { operationId: 'deleteActivity', record: 'activity', statuses: allowOnly(['employee'], 204) },
];
