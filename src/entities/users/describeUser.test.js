import { describeUser } from './describeUser';
import { createFormatters } from '../../i18n/createFormatters';
import { createI18n } from '../../i18n/createI18n';

const { t } = createI18n('en');
const clock = { now: () => new Date(2027, 0, 12) };
const formatters = createFormatters({ language: 'en', t, clock });

function describeApprover(absence) {
  return describeUser(t, formatters, { role: 'approver', absence });
}

test('says until when an absent user is away', () => {
  expect(describeApprover({ isActive: true, endDate: '2027-01-15' })).toMatch(
    /Away until 15\sJan$/,
  );
});

test('omits an absence that has not started', () => {
  expect(describeApprover({ isActive: false, endDate: '2027-01-15' })).toBe('Approver');
});
