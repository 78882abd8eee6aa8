import { listActiveBookings } from './listActiveBookings';

const SLOT = {
  resourceId: 'room',
  start: '2027-01-13T10:00:00.000Z',
  end: '2027-01-13T11:00:00.000Z',
};
const EVENT = { id: 'event', title: 'Sales review', ownerId: 'user', ...SLOT };
const BOOKING = { id: 'booking', eventId: 'event', status: 'active', ...SLOT };

function listEnds(records) {
  const bookings = listActiveBookings({ bookings: [], events: [], pendingChanges: [], ...records });
  return bookings.map(booking => booking.end);
}

test('counts the resource of an event that has no booking yet', () => {
  expect(listEnds({ events: [EVENT] })).toEqual([SLOT.end]);
});

test("replaces a booking with its event's queued period", () => {
  const end = '2027-01-13T12:00:00.000Z';

  expect(listEnds({ bookings: [BOOKING], events: [{ ...EVENT, end }] })).toEqual([end]);
});

test('frees the resource of an event whose deletion is queued', () => {
  const pendingChanges = [{ entity: 'event', entityId: EVENT.id, op: 'delete' }];

  expect(listEnds({ bookings: [BOOKING], pendingChanges })).toEqual([]);
});

test('keeps the booking of an event that the user cannot read', () => {
  expect(listEnds({ bookings: [BOOKING] })).toEqual([SLOT.end]);
});
