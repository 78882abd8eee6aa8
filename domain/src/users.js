export const ROLES = ['employee', 'approver', 'admin'];

export function isAdmin(user) {
  return user.role === 'admin';
}

export function canApprove(user) {
  return user.role === 'approver' || isAdmin(user);
}

export function getUserSearchValues(user) {
  return [user.displayName];
}
