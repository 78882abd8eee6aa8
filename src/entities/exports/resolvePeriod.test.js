import { resolvePeriod } from './resolvePeriod';

test.each([
  ['lastMonth', new Date(2027, 0, 12), { from: '2026-12-01', to: '2026-12-31' }],
  ['lastMonth', new Date(2028, 2, 31), { from: '2028-02-01', to: '2028-02-29' }],
  ['thisMonth', new Date(2027, 3, 1), { from: '2027-04-01', to: '2027-04-30' }],
  ['thisYear', new Date(2027, 5, 15), { from: '2027-01-01', to: '2027-12-31' }],
])('resolves %s on %p', (periodName, now, expected) => {
  expect(resolvePeriod({ periodName }, now)).toEqual(expected);
});
