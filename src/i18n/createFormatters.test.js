import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const NOW = new Date(2027, 0, 12, 9, 41);

function createTestFormatters(language) {
  return createFormatters({ language, t: createI18n(language).t, clock: { now: () => NOW } });
}

const replaceNoBreakSpaces = text => text.replaceAll('\u00A0', ' ');

test('reads a date-only value as local midnight', () => {
  expect(createTestFormatters('en').formatDateTime('2027-03-01')).toBe('1 Mar 2027, 00:00');
});

test.each([
  ['2027-01-08', '8\u00A0sty'],
  ['2026-12-18', '18 gru 2026'],
])('shows the year only outside the current one: %s', (date, expected) => {
  expect(createTestFormatters('pl').formatShortDate(date)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 11, 23, 50), 'yesterday, 23:50'],
  [new Date(2027, 0, 12, 14, 0), 'today, 14:00'],
  [new Date(2027, 0, 13, 0, 5), 'tomorrow, 00:05'],
  [new Date(2027, 0, 14, 8, 0), '14\u00A0Jan, 08:00'],
])('names the adjacent calendar days: %s', (date, expected) => {
  expect(createTestFormatters('en').formatRelativeDateTime(date.toISOString())).toBe(expected);
});

test.each([
  ['2027-01-08', '8 Jan'],
  ['2027-01-15', '8 Jan – 15 Jan'],
])('formats a short date range from 8 January to %s', (to, expected) => {
  const { formatDateRange } = createTestFormatters('en');

  const text = formatDateRange({ from: '2027-01-08', to }, { isShort: true });

  expect(replaceNoBreakSpaces(text)).toBe(expected);
});

test('capitalises a relative day at the start of a sentence', () => {
  const { formatRelativeDateTime } = createTestFormatters('pl');

  expect(formatRelativeDateTime(NOW, { isSentenceStart: true })).toBe('Dziś, 09:41');
});

test.each([
  ['en', 'Tue'],
  ['pl', 'wt.'],
])('abbreviates a weekday in %s', (language, expected) => {
  expect(createTestFormatters(language).formatWeekday(NOW)).toBe(expected);
});

test.each([
  ['en', '18450', 'PLN', 'PLN 18,450.00'],
  ['pl', '18450.00', 'PLN', '18 450,00 zł'],
  ['pl', '-100.5', 'EUR', '-100,50 EUR'],
  ['en', '9999999999.99', 'USD', 'USD 9,999,999,999.99'],
  ['en', '19999999999.98', 'USD', 'USD 19,999,999,999.98'],
])('formats money in %s: %s %s', (language, amount, currency, expected) => {
  const text = createTestFormatters(language).formatMoney(amount, currency);

  expect(replaceNoBreakSpaces(text)).toBe(expected);
});

test.each([
  ['1234.5', '1234,50'],
  [null, ''],
])('prepares the amount %s for an input', (amount, expected) => {
  expect(createTestFormatters('pl').formatAmountInput(amount)).toBe(expected);
});

test.each([
  [512, '512 B'],
  [184 * 1024, '184 kB'],
  [1.5 * 1024 ** 2, '1,5 MB'],
  [25 * 1024 ** 2, '25 MB'],
])('formats a file size of %d bytes', (sizeBytes, expected) => {
  expect(replaceNoBreakSpaces(createTestFormatters('pl').formatFileSize(sizeBytes))).toBe(expected);
});
