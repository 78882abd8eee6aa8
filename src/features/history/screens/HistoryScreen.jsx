import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StackHeader } from '../../../components/layout/StackHeader';
import { Text } from '../../../components/Text';
import { RecordHistory } from '../../../entities/history/RecordHistory';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useRecord } from '../../../entities/records/useRecord';
import { selectRecords } from '../../../sync/overlay';

export function HistoryScreen({ route }) {
  const { t } = useTranslation();
  const { entity, id } = route.params;
  const { record, status, refresh } = useRecord(entity, id);
  const allProcesses = useSelector(state => selectRecords(state, 'process'));

  if (!record) {
    return <MissingRecordScreen title={t('history.link')} status={status} onRetry={refresh} />;
  }
  return (
    <Screen>
      <StackHeader title={t('history.link')} />
      <ScrollContent onRefresh={refresh}>
        <Text variant="title" role="heading">
          {record.title ?? record.name}
        </Text>
        <RecordHistory
          entity={entity}
          record={record}
          processes={allProcesses.filter(process => process.targetId === id)}
        />
      </ScrollContent>
    </Screen>
  );
}
