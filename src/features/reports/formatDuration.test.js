import { formatDuration } from './formatDuration';
import { createI18n } from '../../i18n/createI18n';

test.each([
  [0, 'under 1 min'],
  [45 * 60, '45\u00A0min'],
  [3599, '1\u00A0h'],
  [24 * 3600 - 60, '1\u00A0day'],
  [52 * 3600, '2\u00A0days 4\u00A0h'],
])('formats %i seconds as "%s"', (seconds, expectedText) => {
  expect(formatDuration(createI18n('en').t, seconds)).toBe(expectedText);
});
