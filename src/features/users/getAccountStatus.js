/** @returns {'invited' | 'active' | 'deactivated'} `invited` until the user has set a password. */
export function getAccountStatus(user) {
  if (!user.active) return 'deactivated';
  return user.isActivated ? 'active' : 'invited';
}
