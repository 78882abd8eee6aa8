import { listRecentWork } from './recentWork';

const NOW = '2027-01-20T09:00:00.000Z';

function listWork(records) {
  return listRecentWork({ tasks: [], processes: [], documents: [], ...records }, NOW);
}

test('lists work of the last 14 days, the latest first', () => {
  const tasks = [
    { id: 'old', completedBy: 'user', completedAt: '2027-01-06T08:59:59.000Z' },
    { id: 'task', completedBy: 'user', completedAt: '2027-01-06T09:00:00.000Z' },
  ];
  const documents = [
    { id: 'document', registeredBy: 'user', registeredAt: '2027-01-19T09:00:00.000Z' },
  ];

  expect(listWork({ tasks, documents }).map(item => item.id)).toEqual(['document', 'task']);
});

test('credits a document to the user who registered it, not to its later owner', () => {
  const documents = [{ ownerId: 'successor', registeredBy: 'predecessor', registeredAt: NOW }];

  expect(listWork({ documents })).toMatchObject([{ userId: 'predecessor' }]);
});

test('omits a draft', () => {
  const documents = [{ id: 'draft', registeredBy: null, registeredAt: null }];

  expect(listWork({ documents })).toEqual([]);
});

test('omits a skipped step', () => {
  const processes = [
    { steps: [{ id: 'step', status: 'skipped', finishedBy: null, finishedAt: NOW }] },
  ];

  expect(listWork({ processes })).toEqual([]);
});
