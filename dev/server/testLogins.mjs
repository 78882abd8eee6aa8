export const TEST_PASSWORD = 'parafa-demo-2027';
export const DEMO_WORKSPACE = 'nowak-meble';
export const EMPTY_WORKSPACE = 'empty';

/** One person for each role. `manager` is the key of an earlier person. */
export const ROLE_HOLDERS = {
  admin: { displayName: 'Ewa Król', email: 'ewa.krol@example.com', role: 'admin' },
  approver: {
    displayName: 'Marta Zielińska',
    email: 'marta.zielinska@example.com',
    role: 'approver',
  },
  employee: {
    displayName: 'Piotr Lis',
    email: 'piotr.lis@example.com',
    role: 'employee',
    manager: 'approver',
  },
};

export const TEAM = {
  ...ROLE_HOLDERS,
  colleague: { displayName: 'Jan Maj', email: 'jan.maj@example.com', role: 'employee' },
};

/** @param {keyof typeof TEAM} personKey */
export function getTestLogin(personKey, workspace = DEMO_WORKSPACE) {
  return { workspace, email: TEAM[personKey].email, password: TEST_PASSWORD };
}
