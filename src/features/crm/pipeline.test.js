import { getLastOpenStage, groupByStage } from './pipeline';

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
