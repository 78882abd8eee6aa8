import { describeInput } from './describeInput';
import { FIELD_FORMATTERS } from '../../../entities/fields/fieldFormatters';
import { createFormatters } from '../../../i18n/createFormatters';
import { createI18n, LANGUAGES } from '../../../i18n/createI18n';

const { t } = createI18n('en');

function describeChange(change, records = {}) {
  return describeInput([change], {
    t,
    formatters: createFormatters({ language: 'en', t }),
    findRecord: (_entity, id) => records[id],
  });
}

function describeEdit(payload, records) {
  return describeChange({ entity: 'document', op: 'update', payload }, records);
}

test('shows names in place of ids and enum values', () => {
  const payload = { type: 'invoice', counterpartyId: 'company-1' };

  expect(describeEdit(payload, { 'company-1': { name: 'Hotel Bałtyk' } })).toEqual([
    'Type: Invoice',
    'Counterparty: Hotel Bałtyk',
  ]);
});

test('hides the id of a record that is not in the cache', () => {
  expect(describeEdit({ counterpartyId: 'company-1' })).toEqual(['Counterparty: not available']);
});

test('says that an edit cleared a field', () => {
  expect(describeEdit({ dueDate: null })).toEqual(['Pay by: left empty']);
});

test('omits a field that has no formatter', () => {
  expect(describeEdit({ attachmentId: 'attachment-1' })).toEqual([]);
});

test('uses the label that the form of the entity has', () => {
  const change = { entity: 'contact', op: 'create', payload: { name: 'Adam Żuk' } };

  expect(describeChange(change)).toEqual(['Full name: Adam Żuk']);
});

test('lists only the fields that the form of a mileage line has', () => {
  const payload = { kind: 'mileage', mileageRateId: 'rate-1', vatAmount: '0.00' };
  const change = { entity: 'expense_claim', op: 'update', action: 'save-line', payload };

  expect(describeChange(change, { 'rate-1': { vehicle: 'Car' } })).toEqual(['Vehicle: Car']);
});

test.each(LANGUAGES)('has a label for every field in language=%s', language => {
  const i18n = createI18n(language);
  const fieldNames = Object.values(FIELD_FORMATTERS).flatMap(Object.keys);

  expect(fieldNames.filter(name => !i18n.exists(`fields.label.${name}`))).toEqual([]);
});
