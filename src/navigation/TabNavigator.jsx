import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { TABS } from './tabs';
import { TabBar } from '../components/layout/TabBar';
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

  // The tabs stay mounted under every other screen.
  useEffect(() => sync.subscribeToFailures(showFailureToast), [sync, showFailureToast]);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, path, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`navigation.${path}`), tabBarIconName: icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
