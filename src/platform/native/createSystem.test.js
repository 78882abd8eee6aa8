import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking, Platform } from 'react-native';

import { createSystem } from './createSystem';

jest.mock('expo-device', () => ({ deviceName: 'Assigned name', modelName: 'Model name' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'pl' }, { languageCode: 'en' }],
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('returns the first language of the device', () => {
  expect(createSystem().getLanguageCode()).toBe('pl');
});

test('names the device by its model on iOS, and by its assigned name on Android', () => {
  const expectedName = Platform.select({ ios: 'Model name', android: 'Assigned name' });

  expect(createSystem().getDeviceName()).toBe(expectedName);
});

test('opens the settings of the app', async () => {
  await createSystem().openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('hands a URL to the system', async () => {
  await createSystem().openUrl('tel:+48601234567');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+48601234567');
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets appearance %s as color scheme %s', (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createSystem().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(colorScheme);
});

test('keeps the splash screen visible at start', () => {
  createSystem();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

test('hides the splash screen', () => {
  createSystem().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});
