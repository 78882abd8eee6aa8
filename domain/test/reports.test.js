import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPresetPeriod, splitIntoMonths, validateReportPeriod } from '../src/reports.js';

for (const [preset, from, to] of [
  ['this_month', '2028-03-01', '2028-03-15'],
  ['last_month', '2028-02-01', '2028-02-29'],
  ['this_quarter', '2028-01-01', '2028-03-15'],
  ['last_6_months', '2027-10-01', '2028-03-15'],
  ['last_12_months', '2027-04-01', '2028-03-15'],
  ['this_year', '2028-01-01', '2028-03-15'],
  ['last_year', '2027-01-01', '2027-12-31'],
]) {
  test(`resolves ${preset} on 2028-03-15`, () => {
    assert.deepEqual(getPresetPeriod(preset, '2028-03-15'), { from, to });
  });
}

test('clips the first and last month to the period', () => {
  assert.deepEqual(splitIntoMonths({ from: '2026-12-20', to: '2027-02-03' }), [
    { month: '2026-12', from: '2026-12-20', to: '2026-12-31' },
    { month: '2027-01', from: '2027-01-01', to: '2027-01-31' },
    { month: '2027-02', from: '2027-02-01', to: '2027-02-03' },
  ]);
});

test('accepts a period of 36 months', () => {
  assert.deepEqual(validateReportPeriod({ from: '2024-01-01', to: '2026-12-31' }), []);
});

for (const [to, code] of [
  [null, 'required'],
  ['2024-02-30', 'invalid_report_date'],
  ['9999-12-31', 'invalid_report_date'],
  ['2023-12-31', 'period_reversed'],
  ['2027-01-01', 'report_period_too_long'],
]) {
  test(`rejects a period from 2024-01-01 to ${to}`, () => {
    assert.deepEqual(validateReportPeriod({ from: '2024-01-01', to }), [{ field: 'to', code }]);
  });
}
