import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { TextLink } from '../../../components/TextLink';
import { useSessionManager } from '../../../session/SessionContext';

/** The error boundary's fallback. Signing out removes a cached record that fails on every start. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();

  async function signOut() {
    await sessionManager.signOut();
    resetErrorBoundary();
  }

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="alert"
          tone="danger"
          title={t('auth.crash.title')}
          message={t('auth.crash.message')}
          action={{
            label: t('auth.crash.action'),
            icon: 'home-outline',
            onPress: resetErrorBoundary,
          }}
        />
        <TextLink label={t('auth.signOut')} onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
