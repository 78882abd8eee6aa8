import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { SessionSwitch } from './SessionSwitch';
import { ConfirmProvider } from '../components/sheet/ConfirmProvider';
import { ToastHost } from '../components/toast/ToastHost';
import { usePlatform } from '../platform/PlatformContext';
import { createSessionManager } from '../session/createSessionManager';
import { SessionManagerContext } from '../session/SessionContext';
import { useTheme } from '../theme/ThemeProvider';

export function AppShell({ navigationRef }) {
  const platform = usePlatform();
  const { scheme } = useTheme();
  const [sessionManager] = useState(() => createSessionManager(platform));

  useEffect(() => {
    sessionManager.restoreSession().then(platform.system.hideSplashScreen);
    return () => {
      sessionManager.close();
    };
  }, [sessionManager, platform]);

  return (
    <SessionManagerContext value={sessionManager}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ConfirmProvider>
        <SessionSwitch navigationRef={navigationRef} />
      </ConfirmProvider>
      <ToastHost />
    </SessionManagerContext>
  );
}
