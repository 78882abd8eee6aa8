import { buildTimeline } from './buildTimeline';

test('merges the timeline newest first', () => {
  const entries = buildTimeline({
    activities: [{ id: 'activity-1', at: '2027-01-01T09:00:00.000Z' }],
    opportunities: [{ id: 'opportunity-1', stageChanges: [{ at: '2027-01-03T09:00:00.000Z' }] }],
    documents: [{ id: 'document-1', registeredAt: null, createdAt: '2027-01-02T09:00:00.000Z' }],
  });

  expect(entries.map(entry => entry.kind)).toEqual(['stageChange', 'document', 'activity']);
});
