import { groupByInitial, MIN_GROUPED_RECORD_COUNT } from './groupByInitial';
import { COMPANY_LIST } from '../../entities/companies/companyList';

test('groups a long list under Polish initials', () => {
  const names = [
    'Żak',
    'Éclair',
    'Łuk',
    '3D Druk',
    '„Lis”',
    ...Array(MIN_GROUPED_RECORD_COUNT).fill('Elita'),
  ];

  const sections = groupByInitial(names.map(name => ({ name })).sort(COMPANY_LIST.compare));

  expect(sections.map(section => section.title)).toEqual(['#', 'E', 'L', 'Ł', 'Ż']);
});

test('leaves a short list without headings', () => {
  const companies = [{ name: 'Lis' }, { name: 'Żak' }];

  expect(groupByInitial(companies)).toEqual([{ key: 'all', items: companies }]);
});
