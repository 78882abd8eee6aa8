import { canApprove, isAdmin } from './users.js';
import { checkRequired, collectErrors } from './validation.js';

/**
 * Both dates are inclusive, in the organisation's time zone. The server keeps `isActive` current.
 *
 * @typedef {{ substituteId: string, startDate: string, endDate: string, isActive: boolean }} Absence
 */

export const ABSENCE_FIELDS = ['substituteId', 'startDate', 'endDate'];

export function canChangeAbsence(user, absentUser) {
  return user.id === absentUser.id || isAdmin(user);
}

export function isAbsent(user) {
  return user?.absence?.isActive === true;
}

/** The absence as it stands on the date `today`, or null once it is over. */
export function getAbsenceOn({ substituteId, startDate, endDate }, today) {
  if (endDate < today) return null;
  return { substituteId, startDate, endDate, isActive: startDate <= today };
}

function checkSubstitute(substituteId, absentUserId, activeUsers) {
  if (substituteId === absentUserId) return 'substitute_is_self';
  return activeUsers.some(user => user.id === substituteId) ? null : 'not_found';
}

function checkEndDate({ startDate, endDate }, today) {
  if (startDate && endDate < startDate) return 'last_day_before_first';
  return endDate < today ? 'last_day_in_past' : null;
}

export function validateAbsence(absence, { absentUserId, activeUsers, today }) {
  const { substituteId, startDate, endDate } = absence;
  return collectErrors({
    substituteId:
      checkRequired(substituteId) ?? checkSubstitute(substituteId, absentUserId, activeUsers),
    startDate: checkRequired(startDate),
    endDate: checkRequired(endDate) ?? checkEndDate(absence, today),
  });
}

/** The first user in the chain of substitutes who is not absent. A cycle has none. */
function findPresentSubstitute(absentUser, usersById) {
  const visitedIds = new Set();
  let user = absentUser;
  while (isAbsent(user)) {
    if (visitedIds.has(user.id)) return undefined;
    visitedIds.add(user.id);
    user = usersById.get(user.absence.substituteId);
  }
  return user;
}

/**
 * Who acts today on work that belongs to `ownerId`. An approval that the substitute may not give
 * goes to the owner's manager or to an admin. With no candidate, the work stays with its owner.
 *
 * @param {{ ownerId: string, isApproval: boolean, requesterId: string }} work
 */
export function resolveActingUserId({ ownerId, isApproval, requesterId }, activeUsers) {
  const usersById = new Map(activeUsers.map(user => [user.id, user]));
  const owner = usersById.get(ownerId);
  if (!isAbsent(owner)) return ownerId;

  const substitute = findPresentSubstitute(owner, usersById);
  if (!isApproval) return substitute?.id ?? ownerId;

  const candidates = [substitute, usersById.get(owner.managerId), ...activeUsers.filter(isAdmin)];
  const approver = candidates.find(
    user => user && !isAbsent(user) && canApprove(user) && user.id !== requesterId,
  );
  return approver?.id ?? ownerId;
}
