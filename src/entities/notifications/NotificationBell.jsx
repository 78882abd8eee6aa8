import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectUnreadCount } from './notificationSelectors';
import { IconButton } from '../../components/IconButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadCount);

  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.title')}
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
