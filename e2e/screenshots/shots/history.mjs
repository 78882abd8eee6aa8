const document = {
  route: 'History',
  record: ['document', 'oakBoards'],
  params: { entity: 'document' },
};

export const shots = {
  document,
  claim: {
    route: 'History',
    record: ['expense_claim', 'hotelVisit'],
    params: { entity: 'expense_claim' },
  },
  loading: { ...document, network: 'stalled' },
  error: { ...document, network: 'failing' },
  offline: { ...document, network: 'offline' },
};
