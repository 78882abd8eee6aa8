import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { DetailSkeleton } from '../../components/states/DetailSkeleton';
import { ErrorState } from '../../components/states/ErrorState';
import { GoneState } from '../../components/states/GoneState';

/** The screen for a result of `useRecord` that has no record. */
export function MissingRecordScreen({ title, status, onRetry }) {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollContent>
        {status === 'loading' && <DetailSkeleton />}
        {status === 'gone' && <GoneState />}
        {status === 'unavailable' && <ErrorState onRetry={onRetry} />}
      </ScrollContent>
    </Screen>
  );
}
