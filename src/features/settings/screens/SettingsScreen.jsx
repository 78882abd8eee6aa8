import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StackHeader } from '../../../components/layout/StackHeader';
import { useSync } from '../../../session/SessionContext';
import { AboutSection } from '../components/AboutSection';
import { AccountSection } from '../components/AccountSection';
import { AttentionSection } from '../components/AttentionSection';
import { PendingSection } from '../components/PendingSection';
import { PreferencesSection } from '../components/PreferencesSection';
import { SignOutButton } from '../components/SignOutButton';
import { SyncStatusCard } from '../components/SyncStatusCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const sync = useSync();

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollContent onRefresh={sync.syncNow}>
        <SyncStatusCard />
        <AttentionSection />
        <PendingSection />
        <PreferencesSection />
        <AccountSection />
        <AboutSection />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
