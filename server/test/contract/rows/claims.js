import { randomUUID } from 'node:crypto';

import { EVERYONE } from '../support/actors.js';
import { buildListRows, buildReadRows, buildSearchQuery } from '../support/buildRows.js';

const CLAIMANT_ONLY = { 200: ['employee'] };
const APPROVER_OR_ADMIN = { 200: ['approver', 'admin'], 403: ['employee'] };
const OPAQUE_LINE_IDS = ['body.lines.0.id', 'body.lines.0.claimId'];

function buildPurchaseLine({ draftClaim, category, unattachedFile }) {
  return {
    id: draftClaim.lines[0].id,
    date: '2027-01-08',
    categoryId: category.id,
    amountGross: '40.00',
    currency: 'EUR',
    exchangeRate: '4.25',
    receiptKey: unattachedFile.fileKey,
  };
}

function buildMileageLine({ draftClaim, category, rate }) {
  return {
    id: draftClaim.lines[0].id,
    kind: 'mileage',
    date: '2027-01-08',
    categoryId: category.id,
    route: 'Poznań – Konin',
    distanceKm: '139',
    mileageRateId: rate.id,
  };
}

function buildLineRows(buildLine, creationStatuses) {
  function buildClaimBody(records) {
    return {
      title: 'Trade fair',
      lines: [{ ...buildLine(records), claimId: records.draftClaim.id }],
    };
  }
  return [
    {
      operationId: 'createExpenseClaim',
      creates: 'draftClaim',
      body: records => ({ id: randomUUID(), ...buildClaimBody(records) }),
      opaqueIds: OPAQUE_LINE_IDS,
      statuses: creationStatuses,
    },
    {
      operationId: 'updateExpenseClaim',
      record: 'draftClaim',
      body: buildClaimBody,
      opaqueIds: OPAQUE_LINE_IDS,
      statuses: CLAIMANT_ONLY,
    },
    {
      operationId: 'saveClaimLine',
      record: 'draftClaim',
      body: buildLine,
      opaqueIds: ['body.id'],
      statuses: CLAIMANT_ONLY,
    },
  ];
}

export const CLAIM_ROWS = [
  ...buildListRows('listExpenseClaims', 'approvedClaim', [
    buildSearchQuery,
    () => ({ status: ['draft', 'submitted', 'approved'] }),
    ({ employee }) => ({ claimantId: employee.id }),
    ({ approver }) => ({ approverId: approver.id }),
  ]),
  ...buildReadRows('getExpenseClaim', ['draftClaim', 'submittedClaim', 'approvedClaim']),
  // Only its uploader can attach a receipt.
  ...buildLineRows(buildPurchaseLine, {
    201: ['employee'],
    422: EVERYONE.filter(name => name !== 'employee'),
  }),
  ...buildLineRows(buildMileageLine, { 201: EVERYONE }),
  {
    operationId: 'removeClaimLine',
    record: 'draftClaim',
    body: ({ draftClaim }) => ({ lineId: draftClaim.lines[0].id }),
    statuses: CLAIMANT_ONLY,
  },
  { operationId: 'deleteExpenseClaim', record: 'draftClaim', statuses: { 204: ['employee'] } },
  { operationId: 'submitClaim', record: 'draftClaim', statuses: CLAIMANT_ONLY },
  {
    operationId: 'withdrawClaim',
    record: 'submittedClaim',
    statuses: { 200: ['employee'], 403: ['approver', 'admin'] },
  },
  { operationId: 'approveClaim', record: 'submittedClaim', statuses: APPROVER_OR_ADMIN },
  {
    operationId: 'rejectClaim',
    record: 'submittedClaim',
    body: () => ({ reason: 'No receipt' }),
    statuses: APPROVER_OR_ADMIN,
  },
  {
    operationId: 'markClaimPaid',
    record: 'approvedClaim',
    statuses: { 200: ['accountant', 'admin'], 403: ['employee', 'approver'] },
  },
  {
    operationId: 'returnClaim',
    record: 'approvedClaim',
    body: () => ({ reason: 'Wrong category' }),
    statuses: { 200: ['admin'], 403: ['employee', 'approver', 'accountant'] },
  },
];
