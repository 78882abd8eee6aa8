/**
 * `employee` owns the fixture's records, and `approver` manages `employee`. `participant` is the
 * addressee, assignee or attendee of some. `colleague` and `otherApprover` have no tie to any.
 */
export const EVERYONE = [
  'employee',
  'approver',
  'participant',
  'colleague',
  'otherApprover',
  'accountant',
  'admin',
];

export const OWNER_MANAGER_ADMIN = ['employee', 'approver', 'admin'];
export const OWNER_PARTICIPANT_ADMIN = ['employee', 'participant', 'admin'];

/** Allows `actorNames`, on a route or record that everyone can see. */
export function allowOnly(actorNames, status = 200) {
  return { [status]: actorNames, 403: EVERYONE.filter(name => !actorNames.includes(name)) };
}
