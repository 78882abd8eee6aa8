import { describeCause } from './describeCause';
import { createI18n } from '../../../i18n/createI18n';

const { t } = createI18n('en');
const RECORDS = { admin: { displayName: 'Ewa Król' }, claim: { status: 'paid' } };

function describeChange(change, problem) {
  const context = { t, findRecord: (_entity, id) => RECORDS[id] };
  return describeCause({ changes: [change], problem, userId: 'user' }, context);
}

test('says that the user overwrote an edit from another device', () => {
  expect(describeChange({ entity: 'task' }, { changedBy: 'user' })).toMatch(/another device/);
});

test('gives the status that another user set before a command', () => {
  const change = { entity: 'expense_claim', entityId: 'claim', action: 'mark-paid' };

  expect(describeChange(change, { changedBy: 'admin' })).toMatch(/The status is now: Paid/);
});

test('says that an overwritten approval had no effect', () => {
  const change = { entity: 'process', entityId: 'process', action: 'approve' };

  expect(describeChange(change, { changedBy: 'admin' })).toMatch(/didn’t take effect/);
});

test('names the field of a field error', () => {
  const problem = { errors: [{ field: 'companyId', code: 'not_found' }] };

  expect(describeChange({ entity: 'contact' }, problem)).toMatch(/^Company: /);
});
