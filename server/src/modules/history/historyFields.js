import { COMPANY_FIELDS } from '@parafa/domain/companies';
import { DOCUMENT_FIELDS } from '@parafa/domain/documents';
import { OPPORTUNITY_FIELDS } from '@parafa/domain/opportunities';

/** By entity, the audited fields whose old and new values a history reports. */
export const HISTORY_FIELDS = {
  company: [...COMPANY_FIELDS, 'ownerId'],
  document: [
    'registerNo',
    ...DOCUMENT_FIELDS,
    'status',
    'ownerId',
    'isSharedWithCompany',
    'sharedWithUserIds',
  ],
  expense_claim: ['title', 'status', 'totalGross', 'approverId', 'absentUserId'],
  opportunity: [...OPPORTUNITY_FIELDS, 'approvalStatus', 'ownerId'],
};

export const LINE_HISTORY_FIELDS = [
  'date',
  'categoryId',
  'description',
  'route',
  'distanceKm',
  'amountGross',
  'currency',
  'exchangeRate',
  'vatAmount',
  'paymentMethod',
  'receiptKey',
];
