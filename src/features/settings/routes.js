import { SettingsScreen } from './screens/SettingsScreen';

export const settingsRoutes = {
  Settings: { component: SettingsScreen, path: 'settings' },
};
