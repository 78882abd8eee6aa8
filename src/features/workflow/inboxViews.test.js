import { INBOX_VIEWS, resolveViewName } from './inboxViews';

const USERS = { report: { managerId: 'manager' }, other: { managerId: null } };

function isInTeamView({ startedBy, assigneeId, status = 'running' }) {
  const steps = [{ status: 'active', dueAt: '2027-01-12T09:00:00.000Z', assigneeId }];
  return INBOX_VIEWS.team.isListed(
    { status, startedBy, steps },
    { userId: 'manager', users: USERS },
  );
}

test('the team view lists a process that waits for a direct report', () => {
  expect(isInTeamView({ startedBy: 'other', assigneeId: 'report' })).toBe(true);
});

test('the team view omits a process that involves no direct report', () => {
  expect(isInTeamView({ startedBy: 'other', assigneeId: 'other' })).toBe(false);
});

test.each([
  ['team', 'approver', 'team'],
  ['team', 'employee', 'mine'],
  ['approvals', 'employee', 'approvals'],
  ['company', 'admin', 'company'],
  ['company', 'approver', 'mine'],
  ['unknown', 'admin', 'mine'],
  [undefined, 'admin', 'mine'],
])('resolves view=%s for role=%s to %s', (requestedName, role, expectedName) => {
  expect(resolveViewName(requestedName, { role })).toBe(expectedName);
});
