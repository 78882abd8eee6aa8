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

export const ACCOUNTANT = {
  displayName: 'Halina Żak',
  email: 'halina.zak@example.com',
  role: 'employee',
  canManageFinance: true,
  manager: 'admin',
};

/** The people who can sign in to both development workspaces. */
export const LOGIN_PEOPLE = { ...ROLE_HOLDERS, accountant: ACCOUNTANT };

export const TEAM = {
  ...ROLE_HOLDERS,
  colleague: { displayName: 'Jan Maj', email: 'jan.maj@example.com', role: 'employee' },
};

/** @param {keyof typeof TEAM | 'accountant'} personKey */
export function getTestLogin(personKey, workspace = DEMO_WORKSPACE) {
  const { email } = TEAM[personKey] ?? LOGIN_PEOPLE[personKey];
  return { workspace, email, password: TEST_PASSWORD };
}
