import { toEndOfDay } from './dueTimes';
import { groupTasks } from './groupTasks';

const toTimestamp = (day, hours) => new Date(2027, 2, day, hours).toISOString();
const NOW = toTimestamp(27, 10);

test.each([
  ['overdue', toTimestamp(27, 9)],
  ['today', toEndOfDay(NOW)],
  ['tomorrow', toTimestamp(28, 0)],
  ['nextDays', toTimestamp(29, 0)],
  ['later', toTimestamp(35, 0)],
  ['undated', null],
])('groups a task under %s by its local due date', (expectedKey, dueAt) => {
  expect(groupTasks([{ status: 'open', dueAt }], NOW)).toMatchObject([{ key: expectedKey }]);
});
