const offlineDay = { route: 'Calendar', user: 'designer', network: 'offline' };
const pendingEventSteps = [
  { tap: 'calendar.newEvent' },
  {
    fill: 'calendar.eventTitle',
    text: 'Review of the drawings for the conference wing of Hotel Bałtyk',
  },
  { tap: 'resources.none' },
  { tapText: 'Room B' },
  { tap: 'common.save' },
];

export const shots = {
  day: { route: 'Calendar' },
  week: { route: 'Calendar', params: { view: 'week' } },
  empty: { route: 'Calendar', user: 'admin', isEmpty: true },
  event: { route: 'EventDetail', record: ['event', '6'] },
  'event-form': { route: 'EventForm', record: ['event', '6'] },
  'week-empty': { route: 'Calendar', params: { view: 'week' }, user: 'admin', isEmpty: true },
  'event-read-only': { route: 'EventDetail', record: ['event', '13'] },
  'event-delete': {
    route: 'EventDetail',
    record: ['event', '6'],
    steps: [{ tap: 'calendar.delete.action' }],
  },
  'event-form-errors': { route: 'EventForm', steps: [{ tap: 'common.save' }] },
  'event-resources': { route: 'EventForm', steps: [{ tap: 'resources.none' }] },
  'past-offline': { ...offlineDay, steps: [{ tap: 'calendar.previousWeek' }] },
  pending: { ...offlineDay, steps: pendingEventSteps },
};
