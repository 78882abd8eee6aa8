const invoice = { route: 'DocumentDetail', record: ['document', 'oakBoards'] };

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
  'reject-errors': {
    ...invoice,
    steps: [{ tap: 'workflow.reject.action' }, { tap: 'workflow.reject.action' }],
  },
  reassign: { ...invoice, steps: [{ tap: 'workflow.reassign.action' }] },
  comments: {
    ...invoice,
    steps: [{ tap: 'documents.detail.comments' }],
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
};
