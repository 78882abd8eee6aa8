import { selectResultGroups } from './selectResultGroups';
import { updateCache } from '../../store/cacheSlice';
import { createStore } from '../../store/createStore';
import { replaceQueue } from '../../store/queueSlice';

function toChange(name) {
  return { entity: 'company', id: name, record: { id: name, name } };
}

function listMatchNames(cachedChanges, uncachedMatches = []) {
  const store = createStore('user-1');
  store.dispatch(replaceQueue({ pendingChanges: [], failedChanges: [] }));
  store.dispatch(updateCache({ changes: cachedChanges }));
  const groups = selectResultGroups(store.getState(), 'meble', uncachedMatches);
  return groups.flatMap(group => group.records.map(record => record.name));
}

test("picks the first three matches in the kind's own order", () => {
  const changes = ['Żak', 'Maj', 'Łuk', 'Zych', 'Lis'].map(name => toChange(`${name} Meble`));

  expect(listMatchNames(changes)).toEqual(['Lis Meble', 'Łuk Meble', 'Maj Meble']);
});

test('adds an uncached match without repeating a cached one', () => {
  const matches = [toChange('Lis Meble'), toChange('Maj Meble')];

  expect(listMatchNames([toChange('Maj Meble')], matches)).toEqual(['Lis Meble', 'Maj Meble']);
});

test('omits an uncached match that has a tombstone', () => {
  const match = toChange('Lis Meble');

  expect(listMatchNames([{ ...match, record: null }], [match])).toEqual([]);
});
