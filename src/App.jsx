import './theme/tailwind.css';

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from './navigation/AppShell';
import { PlatformContext } from './platform/PlatformContext';
import { PreferencesProvider } from './session/PreferencesProvider';
import { useAppFonts } from './theme/useAppFonts';

/**
 * @param {object} props
 * @param {import('./platform/platformTypes').Platform} props.platform
 * @param {object} [props.navigationRef] Lets the caller navigate from outside the app.
 */
export function App({ platform, navigationRef }) {
  const hasFonts = useAppFonts();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <PreferencesProvider>
              {hasFonts && <AppShell navigationRef={navigationRef} />}
            </PreferencesProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
