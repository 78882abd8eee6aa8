import { listWeekDays } from './days';

test('ends the week on Sunday', () => {
  expect(listWeekDays('2027-01-03')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test('starts the week on Monday', () => {
  expect(listWeekDays('2027-01-04')[0]).toBe('2027-01-04');
});
