import { getActiveStep } from '@parafa/domain/processes';
import { applyClaimSubstitution, applyStepSubstitution } from '@parafa/domain/substitutions';

import { isUserAbsent } from './repository.js';
import { listActiveUsers } from '../users/repository.js';

/*
 * Each returns its record with the user who acts on it today, or the same object if that changes
 * nothing. The user list is read only when an absence is involved.
 */

export function routeProcess({ database, orgId, now }, process) {
  const step = getActiveStep(process);
  if (!step || !(step.absentUserId || isUserAbsent(database, step.assigneeId))) return process;
  return applyStepSubstitution(process, listActiveUsers(database, orgId), now);
}

export function routeClaim({ database, orgId, now }, claim) {
  if (claim.status !== 'submitted') return claim;
  if (!(claim.absentUserId || isUserAbsent(database, claim.approverId))) return claim;
  return applyClaimSubstitution(claim, listActiveUsers(database, orgId), now);
}

/** The audit fields of the substitution that `routeProcess` has made. */
export function getSubstitutionFields(process) {
  const { name, assigneeId, absentUserId } = getActiveStep(process);
  return { stepName: name, assigneeId, absentUserId };
}
