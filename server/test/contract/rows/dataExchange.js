import { buildInvoiceXml } from '../../support/invoiceXml.js';
import { allowOnly, EVERYONE } from '../support/actors.js';

/** CSV, because the check for leaked text cannot read a compressed file. */
function buildExportRow(operationId, kind, statuses) {
  return {
    operationId,
    params: () => ({ kind }),
    query: () => ({ format: 'csv', from: '2027-01-01', to: '2027-01-31' }),
    statuses,
  };
}

export const DATA_EXCHANGE_ROWS = [
  {
    operationId: 'importSpreadsheet',
    params: () => ({ kind: 'companies' }),
    body: () => ({ file: new File(['Name\nTartak Lis'], 'companies.csv') }),
    statuses: allowOnly(['admin']),
  },
  {
    operationId: 'parseInvoice',
    body: () => ({ file: new File([buildInvoiceXml()], 'invoice.xml') }),
    statuses: { 200: EVERYONE },
  },
  {
    operationId: 'findDuplicateInvoice',
    query: ({ company, draft }) => ({
      counterpartyId: company.id,
      externalNumber: 'FV 1',
      documentId: draft.id,
    }),
    statuses: { 200: EVERYONE },
  },
  {
    operationId: 'countUnpaidInvoices',
    query: () => ({ today: '2027-01-10' }),
    statuses: { 200: EVERYONE },
  },
  ...['downloadExport', 'getExportSummary'].flatMap(operationId => [
    ...['documents', 'companies', 'contacts', 'products'].map(kind =>
      buildExportRow(operationId, kind, { 200: EVERYONE }),
    ),
    buildExportRow(operationId, 'month-end', allowOnly(['accountant', 'admin'])),
  ]),
];
