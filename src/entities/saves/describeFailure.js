import { QueueFullError } from '../../sync/QueueFullError';

/** The problem to show when the queue did not take a save. */
export function toStorageProblem(error) {
  return { code: error instanceof QueueFullError ? 'queue_full' : 'storage_failed' };
}

/** Why the server rejected a write, in the user's language. */
export function describeProblem(t, problem) {
  const fieldErrorCode = problem.errors?.[0]?.code;
  const fieldErrorKeys = fieldErrorCode ? [`errors.field.${fieldErrorCode}`] : [];
  return t([...fieldErrorKeys, `errors.problem.${problem.code}`, 'errors.problem.unknown']);
}

/** The headline for a failed save. */
export function describeFailure(t, { label, problem, changes: [{ entity, op }] }) {
  if (problem.code === 'conflict') return t('errors.overwritten', { label });
  // A booking's label is the name of its resource, which the user did not change.
  const isNewBooking = entity === 'booking' && op === 'create';
  return t(isNewBooking ? 'errors.notBooked' : 'errors.notSaved', { label });
}
