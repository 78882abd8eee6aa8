import { canChangeAbsence, getAbsenceOn, validateAbsence } from '@parafa/domain/absences';

import { listUsersWithAbsence, listWorkOfAbsentUsers, saveAbsence } from './repository.js';
import { getSubstitutionFields, routeClaim, routeProcess } from './routing.js';
import { assertPermitted, assertValid } from '../../http/errors.js';
import { logWrite } from '../../records/logWrite.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertNoConflict } from '../../records/writeGuards.js';
import { commitClaim } from '../claims/commitClaim.js';
import { findClaim } from '../claims/repository.js';
import { getLocalDate } from '../organisations/localTime.js';
import { listActiveUsers } from '../users/repository.js';
import { assertUserActive } from '../users/service.js';
import { commitProcess } from '../workflow/commitProcess.js';
import { findProcess } from '../workflow/repository.js';

export function commitAbsence(context, id, absence) {
  saveAbsence(context.database, id, absence);
  const action = absence ? 'set-absence' : 'end-absence';
  logWrite(context, { entity: 'user', id, action, fields: { absence } });
}

function rerouteProcess(context, id) {
  const previous = findProcess(context.database, id);
  const process = routeProcess(context, previous);
  if (process === previous) return;
  commitProcess(context, { action: 'substitute', process, fields: getSubstitutionFields(process) });
}

function rerouteClaim(context, id) {
  const previous = findClaim(context.database, id);
  // The claim can be withdrawn and deleted between two batches of the job.
  const claim = previous && routeClaim(context, previous);
  if (claim !== previous) commitClaim(context, { action: 'substitute', previous, claim });
}

/** Gives one item of `listWorkOfAbsentUsers` to the user who acts on it today. */
export function rerouteWork(context, { entity, id }) {
  if (entity === 'process') rerouteProcess(context, id);
  else rerouteClaim(context, id);
}

/** One absence can change a chain of substitutes, so this covers the work of every absent user. */
export function rerouteAllWork(context) {
  for (const work of listWorkOfAbsentUsers(context.database, context.orgId)) {
    rerouteWork(context, work);
  }
}

/** Activates the absences that have begun, and removes those that are over. */
export function refreshAbsences(context) {
  const today = getLocalDate(context);
  for (const { id, absence } of listUsersWithAbsence(context.database, context.orgId)) {
    const current = getAbsenceOn(absence, today);
    if (current?.isActive !== absence.isActive) commitAbsence(context, id, current);
  }
}

function getChangeableUser(context, id) {
  const user = getReadableRecord(context, 'user', id);
  assertPermitted(canChangeAbsence(context.user, user), `change the absence of user ${id}`);
  return user;
}

export function setAbsence(context, id, input) {
  const user = getChangeableUser(context, id);
  assertNoConflict(context, 'user', id, input.baseUpdatedAt);
  assertUserActive(user);
  const today = getLocalDate(context);
  const activeUsers = listActiveUsers(context.database, context.orgId);
  assertValid(validateAbsence(input, { absentUserId: id, activeUsers, today }));

  commitAbsence(context, id, getAbsenceOn(input, today));
  rerouteAllWork(context);
}

/** An absence that has ended meanwhile is what the user asked for, so that is no conflict. */
export function endAbsence(context, id, { baseUpdatedAt }) {
  if (getChangeableUser(context, id).absence === null) return;
  assertNoConflict(context, 'user', id, baseUpdatedAt);
  commitAbsence(context, id, null);
  rerouteAllWork(context);
}
