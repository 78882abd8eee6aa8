import { listRecentWork } from './teamWork';

const NOW = '2027-01-20T09:00:00.000Z';

function listWorkIds(records) {
  return listRecentWork({ tasks: [], processes: [], documents: [], ...records }, NOW).map(
    item => item.id,
  );
}

test('lists work of the last 14 days, the latest first', () => {
  const tasks = [
    { id: 'old', completedBy: 'user', completedAt: '2027-01-06T08:59:59.000Z' },
    { id: 'task', completedBy: 'user', completedAt: '2027-01-06T09:00:00.000Z' },
  ];
  const documents = [{ id: 'document', ownerId: 'user', registeredAt: '2027-01-19T09:00:00.000Z' }];

  expect(listWorkIds({ tasks, documents })).toEqual(['document', 'task']);
});

test('omits drafts and skipped steps', () => {
  const documents = [{ id: 'draft', ownerId: 'user', registeredAt: null }];
  const processes = [
    { steps: [{ id: 'step', status: 'skipped', finishedBy: null, finishedAt: NOW }] },
  ];

  expect(listWorkIds({ documents, processes })).toEqual([]);
});
