import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

/** Keeps the splash screen visible until `hideSplashScreen`, so it runs before the first render. */
export function createSystem() {
  SplashScreen.preventAutoHideAsync();

  return {
    getLanguageCode: () => getLocales()[0].languageCode ?? 'en',
    openSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
