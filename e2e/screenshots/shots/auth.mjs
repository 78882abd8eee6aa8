export const shots = {
  'sign-in': {},
  errors: { steps: [{ fill: 'auth.workspaceLabel', text: 'nowak meble' }, { tap: 'auth.signIn' }] },
  failed: {
    steps: [
      { isPopupBlocked: true },
      { fill: 'auth.workspaceLabel', text: 'nowak-meble' },
      { tap: 'auth.signIn' },
    ],
  },
};
