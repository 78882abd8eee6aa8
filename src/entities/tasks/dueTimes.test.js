import { hasDueTime, toEndOfDay } from './dueTimes';

const MORNING = new Date(2027, 2, 27, 10).toISOString();

test('treats the end of the day as no due time', () => {
  expect(hasDueTime(toEndOfDay(MORNING))).toBe(false);
});

test('treats any other time of the day as a due time', () => {
  expect(hasDueTime(MORNING)).toBe(true);
});
