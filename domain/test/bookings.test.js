import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findConflictingBooking, findNextFreePeriod, getAvailability } from '../src/bookings.js';
import { assertProperty } from './support/assertProperty.js';

function toTimestamp(hour) {
  return new Date(Date.UTC(2027, 0, 12, hour)).toISOString();
}

function buildSlot(startHour, endHour, fields) {
  return {
    resourceId: 'room',
    status: 'active',
    start: toTimestamp(startHour),
    end: toTimestamp(endHour),
    ...fields,
  };
}

const hourSpans = fc.tuple(fc.nat(48), fc.integer({ min: 1, max: 6 }));

for (const [description, booking] of [
  ['a cancelled booking', buildSlot(10, 11, { status: 'cancelled' })],
  ['another resource’s booking', buildSlot(10, 11, { resourceId: 'car' })],
  ['a booking that ends at the start', buildSlot(9, 10)],
  ['a booking that starts at the end', buildSlot(11, 12)],
]) {
  test(`finds no conflict with ${description}`, () => {
    assert.equal(findConflictingBooking([booking], buildSlot(10, 11)), undefined);
  });
}

test('names the earliest of several conflicts', () => {
  const bookings = [buildSlot(12, 13), buildSlot(10, 11)];

  assert.deepEqual(findConflictingBooking(bookings, buildSlot(9, 14)), buildSlot(10, 11));
});

test('finds the same next free period as trying every hour', () => {
  assertProperty(fc.array(hourSpans), hourSpans, (spans, [startHour, hourCount]) => {
    const bookings = spans.map(([hour, count]) => buildSlot(hour, hour + count));
    let hour = startHour;
    while (findConflictingBooking(bookings, buildSlot(hour, hour + hourCount))) hour += 1;

    assert.deepEqual(findNextFreePeriod(bookings, buildSlot(startHour, startHour + hourCount)), {
      start: toTimestamp(hour),
      end: toTimestamp(hour + hourCount),
    });
  });
});

for (const [name, hour, expected] of [
  ['free until the next booking', 9, { isFree: true, until: toTimestamp(10) }],
  ['busy until the end of back-to-back bookings', 10, { isFree: false, until: toTimestamp(12) }],
  ['free from the moment a booking ends', 12, { isFree: true, until: toTimestamp(14) }],
  ['free with no limit after the last booking', 15, { isFree: true, until: null }],
]) {
  test(`reports a resource as ${name}`, () => {
    const bookings = [buildSlot(11, 12), buildSlot(10, 11), buildSlot(14, 15)];

    assert.deepEqual(getAvailability(bookings, 'room', toTimestamp(hour)), expected);
  });
}
