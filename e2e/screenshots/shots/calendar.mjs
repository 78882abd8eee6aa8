export const shots = {
  day: { route: 'Calendar' },
  week: { route: 'Calendar', params: { view: 'week' } },
  empty: { route: 'Calendar', user: 'admin', isEmpty: true },
  event: { route: 'EventDetail', record: ['event', '6'] },
  'event-form': { route: 'EventForm', record: ['event', '6'] },
};
