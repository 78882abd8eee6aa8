/** @jest-environment ./test/NewYorkEnvironment.js */
import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const { formatDate, formatDateTime } = createFormatters({ language: 'en', t: createI18n('en').t });

test('shows the date 2027-03-01 as 1 March on a phone in New York', () => {
  expect(formatDate('2027-03-01')).toBe('1 Mar 2027');
});

test("shows a timestamp in the phone's time zone", () => {
  expect(formatDateTime('2027-03-01T00:00:00Z')).toBe('28 Feb 2027, 19:00');
});
