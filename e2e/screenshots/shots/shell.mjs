export const shots = {
  crash: {
    route: 'Documents',
    steps: [{ isIdGeneratorFailing: true }, { tap: 'documents.list.add' }],
  },
  saving: {
    route: 'ChangePassword',
    network: 'stalled',
    steps: [
      { fill: 'account.password.current', text: 'not the current password' },
      { fill: 'account.password.new', text: 'trzy dębowe stoły' },
      { tap: 'common.save' },
    ],
  },
};
