import { prepareContactSave, prepareOpportunitySave } from './crmSaves';

const OPPORTUNITY_VALUES = {
  title: 'Chairs',
  companyId: 'company-1',
  value: '10',
  currency: 'PLN',
  stage: 'lead',
  expectedClose: null,
};

test('reports the ambiguous value 1,234 instead of guessing', () => {
  const { errors } = prepareOpportunitySave(
    { ...OPPORTUNITY_VALUES, value: '1,234' },
    { id: 'opportunity-1' },
  );

  expect(errors).toEqual([{ field: 'value', code: 'invalid_amount' }]);
});

test('sends only the changed fields of an opportunity', () => {
  const record = { ...OPPORTUNITY_VALUES, id: 'opportunity-1', value: '10.00' };

  const { changes } = prepareOpportunitySave(
    { ...OPPORTUNITY_VALUES, title: 'Tables' },
    { record },
  );

  expect(changes[0].payload).toEqual({ title: 'Tables' });
});

test('queues nothing for an unchanged contact', () => {
  const record = {
    id: 'contact-1',
    companyId: 'company-1',
    name: 'Anna',
    role: null,
    phone: null,
    email: null,
  };

  expect(prepareContactSave({ ...record, role: '' }, { record }).changes).toEqual([]);
});
