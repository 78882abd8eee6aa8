import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HistoryEntry } from './HistoryEntry';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Timeline } from '../../components/Timeline';
import { selectConfirmedTable } from '../../sync/overlay';
import { OnlineListStatus } from '../records/OnlineListStatus';
import { useOnlineList } from '../records/useOnlineList';

function ServerHistory({ path, revision }) {
  const { t } = useTranslation();
  const list = useOnlineList(path, revision);

  return (
    <>
      {list.items?.length > 0 && (
        <Timeline>
          {list.items.map(entry => (
            <HistoryEntry key={entry.id} entry={entry} />
          ))}
        </Timeline>
      )}
      <OnlineListStatus list={list} offlineMessage={t('history.offline')} />
      {list.hasMore && (
        <Button
          label={t('common.showMore')}
          variant="secondary"
          isBusy={list.isLoading}
          onPress={list.loadMore}
        />
      )}
    </>
  );
}

/** Who changed `record` and when. It loads again when the record or one of its `processes` changes. */
export function RecordHistory({ entity, record, processes = [] }) {
  const { t } = useTranslation();
  const { id, isPending } = record;
  const isConfirmed = useSelector(state => id in selectConfirmedTable(state, entity));
  const revision = [record, ...processes].map(({ updatedAt }) => updatedAt).join();

  return (
    <>
      {isPending && <Notice icon="cloud-upload-outline" message={t('history.pending')} />}
      {(isConfirmed || !isPending) && (
        <ServerHistory key={id} path={`/history/${entity}/${id}`} revision={revision} />
      )}
    </>
  );
}
