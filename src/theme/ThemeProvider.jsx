import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { useColorScheme, View } from 'react-native';

import { COLOR_SCHEMES } from './colors';

function createTheme(scheme) {
  const colors = COLOR_SCHEMES[scheme];
  const variables = Object.entries(colors).map(([role, value]) => [`--color-${role}`, value]);
  return { scheme, colors, variableStyle: vars(Object.fromEntries(variables)) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.light);

/** For props that take a colour value. Everything else uses NativeWind classes. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Defines the colour variables. Each root view needs one: the app's and each modal's. */
export function ThemeRoot({ children }) {
  const { variableStyle } = useTheme();
  return (
    <View className="flex-1" style={variableStyle}>
      {children}
    </View>
  );
}

/** @param {{ appearance: 'system' | 'light' | 'dark' }} props */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={THEMES[scheme]}>
      <ThemeRoot>{children}</ThemeRoot>
    </ThemeContext>
  );
}
