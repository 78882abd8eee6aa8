import { buildInvoiceXml } from '../../../server/test/support/invoiceXml.js';

const invoice = { route: 'DocumentDetail', record: ['document', 'oakBoards'] };

const SALES_INVOICE = { sellerName: 'Nowak Meble Sp. z o.o.', buyerName: 'Pensjonat Pod Lipami' };

function attachXml(text) {
  const file = { name: 'FV 12-01-27.xml', mimeType: 'text/xml', buffer: Buffer.from(text) };
  return [{ tap: 'attachments.add' }, { tap: 'attachments.sources.file.title', file }];
}

export const shots = {
  list: { route: 'Documents' },
  empty: { route: 'Documents', user: 'admin', isEmpty: true },
  'no-match': {
    route: 'Documents',
    steps: [{ fill: 'common.search', text: 'xyz' }],
  },
  filter: { route: 'Documents', steps: [{ tap: 'documents.field.type' }] },
  approval: invoice,
  menu: { ...invoice, steps: [{ tap: 'common.moreActions' }] },
  'menu-locked': { ...invoice, user: 'employee', steps: [{ tap: 'common.moreActions' }] },
  'reject-errors': {
    ...invoice,
    steps: [{ tap: 'workflow.reject.action' }, { tap: 'workflow.reject.action' }],
  },
  reassign: { ...invoice, steps: [{ tap: 'workflow.reassign.action' }] },
  comments: {
    ...invoice,
    steps: [{ tap: 'documents.detail.comments' }, { isScrolledToEnd: true }],
  },
  details: { ...invoice, steps: [{ isScrolledToEnd: true }] },
  versions: { ...invoice, steps: [{ tap: 'documents.versions.open' }] },
  share: {
    route: 'DocumentDetail',
    record: ['document', 'priceList'],
    steps: [{ tap: 'common.moreActions' }, { tap: 'documents.action.share' }],
  },
  'start-workflow': {
    route: 'DocumentDetail',
    record: ['document', 'priceList'],
    steps: [{ tap: 'documents.action.startWorkflow' }],
  },
  'read-only': { route: 'DocumentDetail', record: ['document', 'stocktaking'] },
  draft: { route: 'DocumentDetail', record: ['document', 'dealer'] },
  rejected: { route: 'DocumentDetail', record: ['document', 'expressParcels'], user: 'employee' },
  gone: { route: 'DocumentDetail', record: ['document', 'unknown'] },
  error: { route: 'DocumentDetail', record: ['document', 'unknown'], network: 'failing' },
  loading: { route: 'DocumentDetail', record: ['document', 'unknown'], network: 'stalled' },
  form: { route: 'DocumentForm' },
  'form-edit': {
    route: 'DocumentForm',
    record: ['document', 'sandingBelts'],
    user: 'employee',
    steps: [{ isScrolledToEnd: true }],
  },
  'form-errors': { route: 'DocumentForm', steps: [{ tap: 'documents.form.register' }] },
  'form-discard': {
    route: 'DocumentForm',
    steps: [{ fill: 'documents.field.title', text: 'Oak boards' }, { tap: 'common.back' }],
  },
  pending: {
    endRoute: 'DocumentDetail',
    route: 'DocumentForm',
    network: 'offline',
    steps: [
      {
        fill: 'documents.field.title',
        text: 'Zawiadomienie o zmianie rachunku bankowego i warunków płatności za dostawy',
      },
      { tap: 'documents.form.register' },
    ],
  },
  archived: { route: 'DocumentDetail', record: ['document', 'invitation'], user: 'admin' },
  overdue: { route: 'DocumentDetail', record: ['document', 'boxes'], user: 'accountant' },
  'awaiting-empty': { route: 'Documents', params: { filter: 'awaitingMe' }, user: 'accountant' },
  'comment-mention': {
    ...invoice,
    steps: [
      { tap: 'documents.detail.comments' },
      { tap: 'comments.add' },
      { fill: 'comments.body', text: '@Mic' },
      { tapText: 'Michał Dąbrowski' },
    ],
  },
  'form-invoice': {
    route: 'DocumentForm',
    steps: [
      { fill: 'documents.field.title', text: 'Oak boards' },
      ...attachXml(buildInvoiceXml(SALES_INVOICE)),
    ],
  },
  'form-invoice-error': { route: 'DocumentForm', steps: attachXml('<Faktura><Fa>') },
};
