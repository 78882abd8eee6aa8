import { groupProcesses } from './groupProcesses';

const toTimestamp = (day, hour) => new Date(2027, 0, day, hour).toISOString();
const NOW = toTimestamp(12, 10);

function createProcess(dueAt, status = 'running') {
  return { status, steps: [{ status: status === 'running' ? 'active' : 'skipped', dueAt }] };
}

test.each([
  ['due an hour ago', 'overdue', createProcess(toTimestamp(12, 9))],
  ['due tonight', 'today', createProcess(toTimestamp(12, 23))],
  ['due at midnight', 'later', createProcess(toTimestamp(13, 0))],
  ['with an unconfirmed step', 'pending', createProcess(null)],
  ['that was cancelled', 'finished', createProcess(toTimestamp(1, 9), 'cancelled')],
])('groups a process %s under %s', (_description, key, process) => {
  const sections = groupProcesses([process], NOW).filter(section => section.items.length > 0);

  expect(sections).toEqual([{ key, items: [process] }]);
});

test('sorts a section by due time', () => {
  const earlier = createProcess(toTimestamp(14, 9));
  const later = createProcess(toTimestamp(15, 9));

  const section = groupProcesses([later, earlier], NOW).find(({ key }) => key === 'later');

  expect(section.items).toEqual([earlier, later]);
});
