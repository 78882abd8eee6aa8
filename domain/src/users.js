import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits.js';
import { pickFields } from './records.js';
import { checkEmail, checkRequired, checkRequiredName, collectErrors } from './validation.js';

export const ROLES = ['employee', 'approver', 'admin'];
export const USER_FIELDS = ['displayName', 'email', 'role', 'managerId', 'canManageFinance'];

export function isAdmin(user) {
  return user.role === 'admin';
}

export function canApprove(user) {
  return user.role === 'approver' || isAdmin(user);
}

export function hasFinanceAccess(user) {
  return isAdmin(user) || Boolean(user.canManageFinance);
}

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function editUser(user, input) {
  const edited = { ...user, ...pickFields(input, USER_FIELDS) };
  return { ...edited, displayName: edited.displayName.trim(), email: normalizeEmail(edited.email) };
}

export function buildUser(input, { now }) {
  return editUser(
    {
      id: input.id,
      role: 'employee',
      managerId: null,
      canManageFinance: false,
      active: true,
      createdAt: now,
    },
    input,
  );
}

export function hasManagerCycle(user, activeUsers) {
  const managerIdsByUserId = new Map(activeUsers.map(({ id, managerId }) => [id, managerId]));
  const visitedIds = new Set([user.id]);
  for (let id = user.managerId; id; id = managerIdsByUserId.get(id)) {
    if (visitedIds.has(id)) return true;
    visitedIds.add(id);
  }
  return false;
}

export function checkManager(user, activeUsers) {
  if (user.managerId === null) return null;
  if (hasManagerCycle(user, activeUsers)) return 'manager_cycle';

  const manager = activeUsers.find(({ id }) => id === user.managerId);
  if (!manager) return 'not_found';
  return canApprove(manager) ? null : 'approver_required';
}

export function isLastAdmin(user, activeUsers) {
  const admins = activeUsers.filter(isAdmin);
  return admins.length === 1 && admins[0].id === user.id;
}

function checkRole(user, activeUsers) {
  if (!ROLES.includes(user.role)) return 'invalid';

  if (isLastAdmin(user, activeUsers) && !isAdmin(user)) return 'last_admin';

  const hasDirectReports = activeUsers.some(({ managerId }) => managerId === user.id);
  return hasDirectReports && !canApprove(user) ? 'has_direct_reports' : null;
}

/** @param {object[]} activeUsers The organisation's active users before this change. */
export function validateUser(user, activeUsers) {
  return collectErrors({
    displayName: checkRequiredName(user.displayName),
    email: checkRequired(user.email) ?? checkEmail(user.email),
    role: checkRole(user, activeUsers),
    managerId: checkManager(user, activeUsers),
  });
}

/** The ids of the users who gain or lose read access when `previous` becomes `user`. */
export function listAccessChangeUserIds(previous, user) {
  const hasSameGroups =
    previous.role === user.role && previous.canManageFinance === user.canManageFinance;
  const ownIds = hasSameGroups ? [] : [user.id];
  const managerIds =
    previous.managerId === user.managerId ? [] : [previous.managerId, user.managerId];
  return [...ownIds, ...managerIds].filter(Boolean);
}

export function checkPassword(password) {
  const characterCount = [...password].length;
  if (characterCount < MIN_PASSWORD_LENGTH) return 'password_too_short';
  return characterCount > MAX_PASSWORD_LENGTH ? 'password_too_long' : null;
}

export function getUserSearchValues(user) {
  return [user.displayName];
}
