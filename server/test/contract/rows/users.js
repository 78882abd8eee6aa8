import { randomUUID } from 'node:crypto';

import { allowOnly, EVERYONE } from '../support/actors.js';
import { buildListRows, buildReadRows } from '../support/buildRows.js';

const ADMIN_ONLY = allowOnly(['admin']);

export const USER_ROWS = [
  { operationId: 'getOrganisation', lists: 'organisation', statuses: { 200: EVERYONE } },
  { operationId: 'updateOrganisation', body: () => ({ name: 'Renamed' }), statuses: ADMIN_ONLY },
  { operationId: 'getCurrentUser', statuses: { 200: EVERYONE } },
  ...buildListRows('listUsers', 'employee', [() => ({ q: 'test' })]),
  ...buildReadRows('getUser', ['employee']),
  {
    operationId: 'createUser',
    creates: 'employee',
    body: ({ approver }) => ({
      id: randomUUID(),
      displayName: 'Jan Lis',
      email: 'jan@example.com',
      role: 'employee',
      managerId: approver.id,
    }),
    statuses: allowOnly(['admin'], 201),
  },
  {
    operationId: 'updateUser',
    record: 'employee',
    body: ({ otherApprover }) => ({ role: 'admin', managerId: otherApprover.id }),
    statuses: ADMIN_ONLY,
  },
  { operationId: 'createActivationLink', record: 'employee', statuses: ADMIN_ONLY },
  {
    operationId: 'deactivateUser',
    record: 'employee',
    body: ({ colleague }) => ({ successorId: colleague.id }),
    statuses: ADMIN_ONLY,
  },
  { operationId: 'reactivateUser', record: 'inactiveUser', statuses: ADMIN_ONLY },
  {
    operationId: 'setAbsence',
    record: 'employee',
    body: ({ colleague }) => ({
      substituteId: colleague.id,
      startDate: '2027-01-12',
      endDate: '2027-01-20',
    }),
    statuses: allowOnly(['employee', 'admin']),
  },
  { operationId: 'endAbsence', record: 'employee', statuses: allowOnly(['employee', 'admin']) },
];
