import { cancelBooking, createBooking } from '../../../server/src/modules/bookings/service.js';
import { createEvent } from '../../../server/src/modules/events/service.js';
import { createResource, deleteResource } from '../../../server/src/modules/resources/service.js';

const RESOURCES = {
  roomA: { name: 'Room A', kind: 'room', capacity: 12 },
  roomB: { name: 'Room B', kind: 'room', capacity: 6 },
  showroom: { name: 'Showroom', kind: 'room', capacity: 30 },
  car: { name: 'Škoda Octavia', kind: 'vehicle', capacity: 5 },
  van: { name: 'Ford Transit', kind: 'vehicle', capacity: 3 },
  projector: { name: 'Projector', kind: 'equipment' },
  rangefinder: { name: 'Laser rangefinder', kind: 'equipment' },
  oldVan: { name: 'Fiat Doblò', kind: 'vehicle', capacity: 2 },
};

const SALES_TEAM = ['employee', 'seller', 'designer', 'admin'];

/** Days from today, start, end, owner, title, resource, attendees, and how many days later it ends. */
// prettier-ignore
const EVENT_ROWS = [
  [-7, '10:00', '11:00', 'approver', 'Sales review', 'roomA', SALES_TEAM],
  [-5, '09:00', '10:30', 'director', 'Production plan', 'roomA', ['approver', 'foreman', 'admin']],
  [-4, '12:00', '15:00', 'employee', 'Survey at Galeria Łódź', 'car', ['designer', 'approver']],
  [-3, '08:30', '09:30', 'admin', 'Month-end close', null, ['accountant', 'approver']],
  [-2, '14:00', '15:30', 'seller', 'New range demo', 'showroom', ['employee', 'approver']],
  [-1, '11:00', '12:00', 'approver', 'Offer for the school', 'roomB', ['employee']],
  [0, '10:00', '11:00', 'approver', 'Sales review', 'roomA', SALES_TEAM],
  [0, '10:30', '12:00', 'employee', 'Supplier call', null, ['approver']],
  [0, '13:30', '15:00', 'approver', 'Visit at Hotel Bałtyk', 'car', ['seller']],
  [0, '16:00', '16:45', 'approver', 'One-to-one with Piotr', null, ['employee']],
  [1, '09:00', '10:00', 'admin', 'Safety training', 'showroom', ['approver', 'employee', 'colleague']],
  [1, '12:00', '13:30', 'designer', 'Fabric choice', 'roomB', ['approver', 'employee']],
  [2, '08:00', '18:00', 'approver', 'Trade fair in Poznań', 'van', ['employee', 'seller'], 2],
  [3, '14:00', '15:00', 'director', 'Budget meeting', 'roomA', ['approver', 'admin']],
  [7, '10:00', '11:00', 'approver', 'Sales review', 'roomA', SALES_TEAM],
];

/** Days from today, start, end, user, purpose, resource. */
// prettier-ignore
const BOOKING_ROWS = [
  [0, '08:00', '17:00', 'foreman', 'Delivery to Karpacz', 'van'],
  [0, '13:00', '14:30', 'admin', 'Job interviews', 'roomA'],
  [1, '09:00', '10:00', 'admin', 'Safety training', 'projector'],
  [1, '14:00', '16:00', 'employee', 'Survey at a customer', 'rangefinder'],
  [5, '08:00', '12:00', 'approver', 'Collecting samples', 'car'],
  [-1, '09:00', '13:00', 'foreman', 'Delivery to Legnica', 'oldVan'],
  [4, '11:00', '12:00', 'approver', 'Call with the architect', 'roomB'],
];
const CANCELLED_BOOKING_INDEX = 6;

export function planCalendar({ timeline, users, getId }) {
  const getTimestamp = (dayOffset, time) =>
    new Date(timeline.getDate(-dayOffset, time).getTime()).toISOString();

  for (const [key, resource] of Object.entries(RESOURCES)) {
    timeline.addAction({
      daysAgo: 135,
      by: 'admin',
      runAction: context => createResource(context, { id: getId('resource', key), ...resource }),
    });
  }

  EVENT_ROWS.forEach(
    ([dayOffset, start, end, by, title, resource, attendees, dayCount = 0], index) => {
      const input = {
        id: getId('event', index),
        title,
        start: getTimestamp(dayOffset, start),
        end: getTimestamp(dayOffset + dayCount, end),
        resourceId: resource && getId('resource', resource),
        attendeeIds: attendees.map(key => users[key].id),
      };
      timeline.addAction({
        daysAgo: 9 - dayOffset,
        by,
        runAction: context => createEvent(context, input),
      });
    },
  );

  BOOKING_ROWS.forEach(([dayOffset, start, end, by, purpose, resource], index) => {
    const input = {
      id: getId('booking', index),
      resourceId: getId('resource', resource),
      start: getTimestamp(dayOffset, start),
      end: getTimestamp(dayOffset, end),
      purpose,
    };
    timeline.addAction({ daysAgo: 2, by, runAction: context => createBooking(context, input) });
  });

  timeline.addAction({
    daysAgo: 1,
    by: 'approver',
    runAction: context => cancelBooking(context, getId('booking', CANCELLED_BOOKING_INDEX), {}),
  });
  timeline.addAction({
    daysAgo: 1,
    by: 'admin',
    // Its booking keeps the resource, so this archives it.
    runAction: context => deleteResource(context, getId('resource', 'oldVan'), {}),
  });
}
