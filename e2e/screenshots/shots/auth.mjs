export const shots = {
  'sign-in': {},
  errors: { steps: [{ fill: 'auth.workspaceLabel', text: 'nowak meble' }, { tap: 'auth.signIn' }] },
};
