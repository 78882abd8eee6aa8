import { describeChanges } from './describeChanges';
import { createI18n } from '../../../i18n/createI18n';

const { t } = createI18n('en');

test('describes an unknown command by its operation', () => {
  expect(describeChanges(t, [{ entity: 'unknown', op: 'update', action: 'unknown' }])).toBe('Edit');
});
