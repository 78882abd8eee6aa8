export const shots = {
  password: { route: 'ChangePassword' },
  devices: { route: 'Devices' },
  'devices-error': { route: 'Devices', network: 'failing' },
  'password-errors': { route: 'ChangePassword', steps: [{ tap: 'common.save' }] },
  'password-saving': {
    route: 'ChangePassword',
    network: 'stalled',
    steps: [
      { fill: 'account.password.current', text: 'the current password' },
      { fill: 'account.password.new', text: 'three oak tables' },
      { tap: 'common.save' },
    ],
  },
  'devices-loading': { route: 'Devices', network: 'stalled' },
  'devices-offline': { route: 'Devices', network: 'offline' },
};
