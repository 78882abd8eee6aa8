import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DevicesScreen } from './screens/DevicesScreen';

export const accountRoutes = {
  ChangePassword: { component: ChangePasswordScreen },
  Devices: { component: DevicesScreen, path: 'settings/devices' },
};
