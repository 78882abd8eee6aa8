import { hasDueTime, toEndOfDay } from './dueTimes';
import { groupTasks } from './groupTasks';
import { compareTasks } from './taskListDefinition';

const toTimestamp = (day, hours) => new Date(2027, 2, day, hours).toISOString();
const NOW = toTimestamp(27, 10);

function buildOpenTask(fields) {
  return { status: 'open', priority: 'normal', dueAt: null, createdAt: NOW, ...fields };
}

test.each([
  ['overdue', toTimestamp(27, 9)],
  ['today', toEndOfDay(NOW)],
  ['tomorrow', toTimestamp(28, 0)],
  ['nextDays', toTimestamp(29, 0)],
  ['later', toTimestamp(35, 0)],
  ['undated', null],
])('groups a task under %s by its local due date', (expectedKey, dueAt) => {
  expect(groupTasks([buildOpenTask({ dueAt })], NOW)).toMatchObject([{ key: expectedKey }]);
});

test('sorts by due time, then priority, with undated and done tasks last', () => {
  const tasks = [
    buildOpenTask({ id: 'done', status: 'done', completedAt: NOW }),
    buildOpenTask({ id: 'undated', priority: 'high' }),
    buildOpenTask({ id: 'normal', dueAt: NOW }),
    buildOpenTask({ id: 'high', dueAt: NOW, priority: 'high' }),
  ];

  expect(tasks.sort(compareTasks).map(task => task.id)).toEqual([
    'high',
    'normal',
    'undated',
    'done',
  ]);
});

test('treats the end of the day as no due time', () => {
  expect([toEndOfDay(NOW), NOW].map(hasDueTime)).toEqual([false, true]);
});
