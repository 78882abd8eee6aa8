import { useSelector } from 'react-redux';

import { CounterGrid } from '../../../components/CounterTile';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { DetailSkeleton } from '../../../components/states/DetailSkeleton';
import { ErrorState } from '../../../components/states/ErrorState';
import { selectAwaitingClaims } from '../../../entities/claims/claimSelectors';
import { selectAwaitingProcesses } from '../../../entities/processes/processSelectors';
import { selectCacheStatus } from '../../../entities/records/selectCacheStatus';
import { useSync } from '../../../session/SessionContext';
import { AbsenceNotice } from '../components/AbsenceNotice';
import { ApprovalsCounter } from '../components/ApprovalsCounter';
import { DocumentsCounter } from '../components/DocumentsCounter';
import { DraftsCounter } from '../components/DraftsCounter';
import { HomeHeader } from '../components/HomeHeader';
import { QuickActions } from '../components/QuickActions';
import { RecentDocuments } from '../components/RecentDocuments';
import { SetupChecklist } from '../components/SetupChecklist';
import { SyncNotice } from '../components/SyncNotice';
import { TasksCounter } from '../components/TasksCounter';
import { TodaySection } from '../components/TodaySection';
import { UrgentHero } from '../components/UrgentHero';

/** The first pull brings the user's own work first. Until it ends, finding none proves nothing. */
function selectHomeStatus(state) {
  const hasOwnWork = selectAwaitingProcesses(state).length + selectAwaitingClaims(state).length > 0;
  return hasOwnWork ? 'ready' : selectCacheStatus(state);
}

export function HomeScreen() {
  const sync = useSync();
  const status = useSelector(selectHomeStatus);

  return (
    <Screen>
      <HomeHeader />
      <ScrollContent onRefresh={sync.syncNow}>
        <SyncNotice />
        <AbsenceNotice />
        {status === 'loading' && <DetailSkeleton />}
        {status === 'unavailable' && <ErrorState onRetry={sync.syncNow} />}
        {status === 'ready' && (
          <>
            <SetupChecklist />
            <UrgentHero />
            <CounterGrid>
              <TasksCounter />
              <ApprovalsCounter />
              <DocumentsCounter />
              <DraftsCounter />
            </CounterGrid>
            <QuickActions />
            <TodaySection />
            <RecentDocuments />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
