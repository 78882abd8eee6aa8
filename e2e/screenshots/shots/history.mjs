export const shots = {
  document: { route: 'History', record: ['document', 'oakBoards'], params: { entity: 'document' } },
  offline: {
    route: 'History',
    record: ['document', 'oakBoards'],
    params: { entity: 'document' },
    network: 'offline',
  },
};
