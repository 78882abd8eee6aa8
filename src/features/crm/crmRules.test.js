import { buildTimeline } from './buildTimeline';
import { prepareContactSave, prepareOpportunitySave } from './crmSaves';
import { groupByInitial, MIN_GROUPED_RECORD_COUNT } from './groupByInitial';
import { getLastOpenStage, groupByStage } from './pipeline';
import { COMPANY_LIST } from '../../entities/companies/companyList';

const OPPORTUNITY_VALUES = {
  title: 'Chairs',
  companyId: 'company-1',
  value: '10',
  currency: 'PLN',
  stage: 'lead',
  expectedClose: null,
};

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

test('orders an open stage by close date, with undated opportunities last', () => {
  const opportunities = [null, '2027-03-01', '2027-02-01'].map(expectedClose => ({
    stage: 'lead',
    expectedClose,
  }));

  const [leads] = groupByStage(opportunities);

  expect(leads.items.map(item => item.expectedClose)).toEqual(['2027-02-01', '2027-03-01', null]);
});

test('reopens in the last open stage', () => {
  const stageChanges = ['lead', 'proposal', 'lost'].map(stage => ({ stage }));

  expect(getLastOpenStage({ stageChanges })).toBe('proposal');
});

test('merges the timeline newest first', () => {
  const entries = buildTimeline({
    activities: [{ id: 'activity-1', at: '2027-01-01T09:00:00.000Z' }],
    opportunities: [{ id: 'opportunity-1', stageChanges: [{ at: '2027-01-03T09:00:00.000Z' }] }],
    documents: [{ id: 'document-1', registeredAt: null, createdAt: '2027-01-02T09:00:00.000Z' }],
  });

  expect(entries.map(entry => entry.kind)).toEqual(['stageChange', 'document', 'activity']);
});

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
