import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { DetailSkeleton } from '../../components/states/DetailSkeleton';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { GoneState } from '../../components/states/GoneState';
import { selectHasFailedCreate } from '../../sync/queueSelectors';

function FailedCreateState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="alert"
      tone="warning"
      title={t('errors.failedCreate.title')}
      message={t('errors.failedCreate.message')}
      action={{ label: t('errors.review'), onPress: () => navigation.replace('Settings') }}
    />
  );
}

function MissingRecordState({ status, onRetry }) {
  const id = useRoute().params?.id;
  const hasFailedCreate = useSelector(state => selectHasFailedCreate(state, id));

  if (hasFailedCreate) return <FailedCreateState />;
  if (status === 'gone') return <GoneState />;
  return status === 'unavailable' ? <ErrorState onRetry={onRetry} /> : <DetailSkeleton />;
}

/** The screen for a result of `useRecord` that has no record. */
export function MissingRecordScreen({ title, status, onRetry }) {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollContent>
        <MissingRecordState status={status} onRetry={onRetry} />
      </ScrollContent>
    </Screen>
  );
}
