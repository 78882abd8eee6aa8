import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { createLinking } from './createLinking';
import { listAllowedRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useCurrentUser } from '../entities/users/useCurrentUser';
import { usePlatform } from '../platform/PlatformContext';
import { useTheme } from '../theme/ThemeProvider';

const Stack = createNativeStackNavigator();

function toNavigationTheme({ scheme, colors }) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator({ navigationRef, linkBuffer }) {
  const { config } = usePlatform();
  const theme = useTheme();
  const routes = listAllowedRoutes(useCurrentUser());

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={toNavigationTheme(theme)}
      linking={createLinking(routes, config.linkPrefixes, linkBuffer)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {routes.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
