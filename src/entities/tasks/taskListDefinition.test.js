import { compareTasks } from './taskListDefinition';

const EARLIER = '2027-03-27T09:00:00.000Z';
const LATER = '2027-03-28T09:00:00.000Z';

function buildTask(fields) {
  return { status: 'open', priority: 'normal', dueAt: LATER, createdAt: EARLIER, ...fields };
}

test.each([
  ['an earlier task before a more important one', { dueAt: EARLIER }, { priority: 'high' }],
  ['the more important of two tasks due together first', { priority: 'high' }, {}],
  ['a dated task before an undated one', {}, { dueAt: null, priority: 'high' }],
  ['an open task before a done one', { dueAt: null }, { status: 'done', completedAt: LATER }],
])('sorts %s', (_description, firstFields, secondFields) => {
  expect(compareTasks(buildTask(firstFields), buildTask(secondFields))).toBeLessThan(0);
});
