import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectTabUnreadCounts } from './selectTabUnreadCounts';
import { TABS } from './tabs';
import { TabBar } from '../components/layout/TabBar';
import { useMarkOpenRecordRead } from '../entities/notifications/useMarkOpenRecordRead';
import { useFailureToast } from '../entities/saves/useFailureToast';
import { useSync } from '../session/SessionContext';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const { t } = useTranslation();
  const sync = useSync();
  const showFailureToast = useFailureToast();
  const unreadCounts = useSelector(selectTabUnreadCounts);

  // The tabs stay mounted under every other screen.
  useEffect(() => sync.subscribeToFailures(showFailureToast), [sync, showFailureToast]);
  useMarkOpenRecordRead();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, path, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`navigation.${path}`),
            tabBarIconName: icon,
            tabBarBadge: unreadCounts[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
