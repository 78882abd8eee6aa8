import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { createLinkBuffer } from './createLinkBuffer';
import { SessionSwitch } from './SessionSwitch';
import { ToastHost } from '../components/toast/ToastHost';
import { CrashScreen } from '../features/auth/screens/CrashScreen';
import { usePlatform } from '../platform/PlatformContext';
import { createSessionManager } from '../session/createSessionManager';
import { SessionManagerContext } from '../session/SessionContext';
import { useTheme } from '../theme/ThemeProvider';

export function AppShell({ navigationRef }) {
  const platform = usePlatform();
  const { scheme } = useTheme();
  const [sessionManager] = useState(() => createSessionManager(platform));
  const [linkBuffer] = useState(() => createLinkBuffer(platform));

  useEffect(() => linkBuffer.startListening(), [linkBuffer]);

  useEffect(() => {
    sessionManager.restoreSession().then(platform.system.hideSplashScreen);
    return () => {
      sessionManager.close();
    };
  }, [sessionManager, platform]);

  return (
    <SessionManagerContext value={sessionManager}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {/* The session is outside the boundary, so its queue keeps syncing after a render error. */}
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <SessionSwitch navigationRef={navigationRef} linkBuffer={linkBuffer} />
      </ErrorBoundary>
      <ToastHost />
    </SessionManagerContext>
  );
}
