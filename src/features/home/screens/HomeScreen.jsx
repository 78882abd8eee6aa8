import { useSelector } from 'react-redux';

import { CounterGrid } from '../../../components/CounterTile';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { DetailSkeleton } from '../../../components/states/DetailSkeleton';
import { ErrorState } from '../../../components/states/ErrorState';
import { selectAwaitingProcesses } from '../../../entities/processes/processSelectors';
import { selectCacheStatus } from '../../../entities/records/useRecordList';
import { useSync } from '../../../session/SessionContext';
import { ApprovalsCounter } from '../components/ApprovalsCounter';
import { DocumentsCounter } from '../components/DocumentsCounter';
import { HomeHeader } from '../components/HomeHeader';
import { QuickActions } from '../components/QuickActions';
import { RecentDocuments } from '../components/RecentDocuments';
import { SyncNotice } from '../components/SyncNotice';
import { UrgentHero } from '../components/UrgentHero';

/** The first pull brings the user's own work first. Until it ends, finding none proves nothing. */
function selectHomeStatus(state) {
  return selectAwaitingProcesses(state).length > 0 ? 'ready' : selectCacheStatus(state);
}

export function HomeScreen() {
  const sync = useSync();
  const status = useSelector(selectHomeStatus);

  return (
    <Screen>
      <HomeHeader />
      <ScrollContent onRefresh={sync.syncNow}>
        <SyncNotice />
        {status === 'loading' && <DetailSkeleton />}
        {status === 'unavailable' && <ErrorState onRetry={sync.syncNow} />}
        {status === 'ready' && (
          <>
            <UrgentHero />
            <CounterGrid>
              <ApprovalsCounter />
              <DocumentsCounter />
            </CounterGrid>
            <QuickActions />
            <RecentDocuments />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
