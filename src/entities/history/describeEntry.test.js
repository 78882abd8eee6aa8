import { describeAction, describeActor, describeFieldChanges } from './describeEntry';
import { createFormatters } from '../../i18n/createFormatters';
import { createI18n } from '../../i18n/createI18n';

const { t } = createI18n('en');

function describeChange(change) {
  const entry = { entity: 'opportunity', action: 'update', changes: [change] };
  return describeFieldChanges(entry, { t, findRecord: () => undefined });
}

test('describes a restore, which has no user', () => {
  const entry = { entity: 'company', action: 'restore_backup', userId: null };

  expect([describeAction(t, entry), describeActor(t, id => id, entry)]).toEqual([
    'Restored from a backup',
    'Parafa',
  ]);
});

test("names a decision's step", () => {
  const entry = { entity: 'process', action: 'approve', subject: 'Board' };

  expect(describeAction(t, entry)).toBe('Approved: Board');
});

test('describes an unknown action as an edit', () => {
  expect(describeAction(t, { entity: 'company', action: 'unknown' })).toBe('Edited');
});

test('translates enum values', () => {
  expect(describeChange({ field: 'stage', oldValue: 'lost', newValue: 'won' })).toEqual([
    { label: 'Stage', oldText: 'Lost', newText: 'Won' },
  ]);
});

test('omits a field that has no formatter', () => {
  expect(describeChange({ field: 'unknownId', oldValue: null, newValue: 'id-1' })).toEqual([]);
});

test("shows a claim's total with its currency", () => {
  const changes = [{ field: 'totalGross', oldValue: null, newValue: '100.50' }];
  const context = { t, formatters: createFormatters({ language: 'en', t }), baseCurrency: 'PLN' };

  const [{ newText }] = describeFieldChanges({ entity: 'expense_claim', changes }, context);

  expect(newText).toMatch(/^PLN\s100\.50$/);
});
