import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider, useSelector } from 'react-redux';

import { RootNavigator } from './RootNavigator';
import { UnsavedInputContext } from '../components/form/UnsavedInputContext';
import { ConfirmProvider } from '../components/sheet/ConfirmProvider';
import { selectOrganisation } from '../entities/organisations/useOrganisation';
import { selectCacheStatus } from '../entities/records/selectCacheStatus';
import { selectCurrentUser } from '../entities/users/useCurrentUser';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { StartupScreen } from '../features/auth/screens/StartupScreen';
import { SessionContext, useSessionManager, useSync } from '../session/SessionContext';

function SignedInRoot(navigatorProps) {
  const { t } = useTranslation();
  const sync = useSync();
  const hasAccount = useSelector(state =>
    Boolean(selectCurrentUser(state) && selectOrganisation(state)),
  );
  const isUnavailable = useSelector(state => selectCacheStatus(state) === 'unavailable');

  if (hasAccount) return <RootNavigator {...navigatorProps} />;
  return (
    <StartupScreen
      errorMessage={isUnavailable && t('auth.firstSyncFailed')}
      onRetry={sync.syncNow}
    />
  );
}

export function SessionSwitch(navigatorProps) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { status, session, isExpired } = useSyncExternalStore(
    sessionManager.subscribe,
    sessionManager.getState,
  );

  if (status === 'loading') return <StartupScreen />;
  if (status === 'signedOut') return <SignInScreen isExpired={isExpired} />;
  if (status === 'unreadable') {
    return (
      <StartupScreen
        errorMessage={t('auth.queueUnreadable')}
        onRetry={sessionManager.restoreSession}
      />
    );
  }
  return (
    <SessionContext value={session}>
      <Provider store={session.store}>
        <UnsavedInputContext value={sessionManager.deferExpiry}>
          <ConfirmProvider>
            <SignedInRoot {...navigatorProps} />
          </ConfirmProvider>
        </UnsavedInputContext>
      </Provider>
    </SessionContext>
  );
}
