import { prepareCompanySave, toCompanyValues } from './companySaves';

test('stores a phone number in E.164', () => {
  const values = toCompanyValues({ name: 'Hotel Bałtyk', phone: '601 234 567' });

  expect(prepareCompanySave(values, { id: 'company-1' }).changes[0].payload.phone).toBe(
    '+48601234567',
  );
});

test('reports each invalid field', () => {
  const values = toCompanyValues({ taxId: '123', phone: '12' });

  expect(prepareCompanySave(values, { id: 'company-1' }).errors).toEqual([
    { field: 'name', code: 'required' },
    { field: 'taxId', code: 'invalid_tax_id' },
    { field: 'phone', code: 'invalid_phone' },
  ]);
});

test('updates only the changed fields', () => {
  const record = { id: 'company-1', name: 'Hotel Bałtyk', taxId: null, phone: null, address: null };
  const values = { ...toCompanyValues(record), address: 'Gdynia' };

  expect(prepareCompanySave(values, { record }).changes[0].payload).toEqual({ address: 'Gdynia' });
});

test('queues no change for an unedited company', () => {
  const record = { id: 'company-1', name: 'Hotel Bałtyk', taxId: null, phone: null, address: null };

  expect(prepareCompanySave(toCompanyValues(record), { record }).changes).toEqual([]);
});
