import * as Device from 'expo-device';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking, Platform } from 'react-native';

/** iOS 16 and later give every device a generic name, and Android's model name is often a code. */
function getDeviceName() {
  const preferredName = Platform.OS === 'ios' ? Device.modelName : Device.deviceName;
  return preferredName ?? Device.modelName ?? '';
}

/** Keeps the splash screen visible until `hideSplashScreen`, so it runs before the first render. */
export function createSystem() {
  SplashScreen.preventAutoHideAsync();

  return {
    getLanguageCode: () => getLocales()[0].languageCode ?? 'en',
    getDeviceName,
    openSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
