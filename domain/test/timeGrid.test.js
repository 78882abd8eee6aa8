import fc from 'fast-check';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { isDayLong, layOutBars, layOutDay } from '../src/timeGrid.js';
import { assertProperty } from './support/assertProperty.js';

beforeEach(() => {
  process.env.TZ = 'Europe/Warsaw';
});

/** A timestamp without an offset is local. */
function buildPeriod(start, end) {
  return { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}

function buildDay(date) {
  return buildPeriod(`${date}T00:00`, `${date}T24:00`);
}

function listHourSpans(items, date) {
  return layOutDay(items, buildDay(date)).map(({ from, to }) => [from / 60, to / 60]);
}

/** Each block as `laneIndex/laneCount`. */
function listLanes(timeSpans) {
  const items = timeSpans.map(([start, end]) =>
    buildPeriod(`2027-01-12T${start}`, `2027-01-12T${end}`),
  );
  return layOutDay(items, buildDay('2027-01-12')).map(
    block => `${block.laneIndex}/${block.laneCount}`,
  );
}

const OVERLAPPING_SPANS = [
  ['10:00', '11:00'],
  ['10:30', '12:00'],
  ['11:00', '11:30'],
];

test('puts overlapping events side by side', () => {
  assert.deepEqual(listLanes(OVERLAPPING_SPANS), ['0/2', '1/2', '0/2']);
});

test('gives an event after overlapping ones the full width', () => {
  assert.equal(listLanes([...OVERLAPPING_SPANS, ['12:00', '13:00']]).at(-1), '0/1');
});

test('never draws one block over another', () => {
  const minuteSpans = fc.array(fc.tuple(fc.nat(1439), fc.integer({ min: 1, max: 300 })));
  const toDate = minute => new Date(2027, 0, 12, 0, minute);

  assertProperty(minuteSpans, spans => {
    const items = spans.map(([minute, length]) =>
      buildPeriod(toDate(minute), toDate(minute + length)),
    );
    const blocks = layOutDay(items, buildDay('2027-01-12'));
    for (const block of blocks) {
      const others = blocks.filter(
        other => other !== block && other.from < block.to && other.to > block.from,
      );
      assert.ok(
        others.every(
          other => other.laneIndex !== block.laneIndex && other.laneCount === block.laneCount,
        ),
      );
    }
  });
});

test('splits an overnight event between its days', () => {
  const items = [buildPeriod('2027-01-12T22:00', '2027-01-13T02:00')];

  assert.deepEqual(listHourSpans(items, '2027-01-12'), [[22, 24]]);
  assert.deepEqual(listHourSpans(items, '2027-01-13'), [[0, 2]]);
});

test('leaves an event that ends at midnight out of the next day', () => {
  assert.deepEqual(
    listHourSpans([buildPeriod('2027-01-12T22:00', '2027-01-13T00:00')], '2027-01-13'),
    [],
  );
});

for (const date of ['2027-03-28', '2027-10-31']) {
  test(`aligns an event with its hour labels on the clock-change day ${date}`, () => {
    assert.deepEqual(listHourSpans([buildPeriod(`${date}T10:00`, `${date}T11:00`)], date), [
      [10, 11],
    ]);
  });
}

test('keeps an event in the repeated autumn hour visible', () => {
  const items = [buildPeriod('2027-10-31T02:30+02:00', '2027-10-31T02:15+01:00')];

  assert.deepEqual(listHourSpans(items, '2027-10-31'), [[2.5, 3]]);
});

test('shows a Warsaw night event on the evening before on a phone in New York', () => {
  process.env.TZ = 'America/New_York';
  const items = [buildPeriod('2027-01-13T03:00+01:00', '2027-01-13T04:00+01:00')];

  assert.deepEqual(listHourSpans(items, '2027-01-12'), [[21, 22]]);
});

test('counts the 23-hour spring day as a whole day', () => {
  assert.equal(isDayLong(buildDay('2027-03-28')), true);
});

function layOutThreeDays(items) {
  return layOutBars(items, ['2027-01-11', '2027-01-12', '2027-01-13'].map(buildDay));
}

test('clips bars to the days shown', () => {
  const bars = layOutThreeDays([
    buildPeriod('2027-01-01T08:00', '2027-01-12T09:00'),
    buildPeriod('2027-01-12T12:00', '2027-02-01T09:00'),
    buildPeriod('2027-02-01T12:00', '2027-02-03T09:00'),
  ]);

  assert.deepEqual(
    bars.map(({ from, to }) => [from, to]),
    [
      [0, 2],
      [1, 3],
    ],
  );
});

test('stacks bars that share a day', () => {
  const bars = layOutThreeDays([
    buildPeriod('2027-01-11T08:00', '2027-01-12T09:00'),
    buildPeriod('2027-01-12T12:00', '2027-01-13T15:00'),
  ]);

  assert.deepEqual(
    bars.map(bar => bar.laneIndex),
    [0, 1],
  );
});
