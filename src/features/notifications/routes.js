import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationRoutes = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
