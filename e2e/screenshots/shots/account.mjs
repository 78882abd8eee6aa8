export const shots = {
  password: { route: 'ChangePassword' },
  devices: { route: 'Devices' },
  'devices-error': { route: 'Devices', network: 'failing' },
};
