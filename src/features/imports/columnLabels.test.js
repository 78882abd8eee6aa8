import { getColumnLetters } from './columnLabels';

test('names columns as a spreadsheet does', () => {
  expect([0, 25, 26, 52].map(getColumnLetters)).toEqual(['A', 'Z', 'AA', 'BA']);
});
