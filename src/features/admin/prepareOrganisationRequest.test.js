import { prepareOrganisationRequest } from './prepareOrganisationRequest';

const ORGANISATION = {
  workspace: 'tartak',
  name: 'Tartak',
  currency: 'PLN',
  language: 'pl',
  timeZone: 'Europe/Warsaw',
};

test('accepts an unchanged time zone that this runtime does not know', () => {
  const record = { ...ORGANISATION, timeZone: 'Europe/Unknown' };

  expect(prepareOrganisationRequest({ name: 'Tartak Lis' }, { record }).errors).toEqual([]);
});

test('reports an invalid changed field', () => {
  expect(prepareOrganisationRequest({ name: ' ' }, { record: ORGANISATION }).errors).toEqual([
    { field: 'name', code: 'required' },
  ]);
});
