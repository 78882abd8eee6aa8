import { describePeriod } from './describePeriod';
import { createFormatters } from '../../../i18n/createFormatters';
import { createI18n } from '../../../i18n/createI18n';

const { t } = createI18n('en');

function describeRecord(entity, record) {
  return describePeriod([{ entity, entityId: 'record-1' }], {
    formatters: createFormatters({
      language: 'en',
      t,
      clock: { now: () => new Date(2027, 0, 12) },
    }),
    findRecord: () => record,
  });
}

test('gives the day and time of a booking', () => {
  const booking = { start: '2027-01-12T10:00:00', end: '2027-01-12T11:00:00' };

  expect(describeRecord('booking', booking)).toMatch(/12\sJan.*10:00–11:00$/);
});

test('gives no period for a deleted event', () => {
  expect(describeRecord('event', undefined)).toBeNull();
});
