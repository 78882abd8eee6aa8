import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HistoryEntry } from './HistoryEntry';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Timeline } from '../../components/Timeline';
import { selectConfirmedTable } from '../../sync/overlay';
import { ServerPagesStatus } from '../records/ServerPagesStatus';
import { useServerPages } from '../records/useServerPages';

function ServerHistory({ path, revision }) {
  const { t } = useTranslation();
  const request = useServerPages(path, { revision });
  const entries = request.pages.flatMap(page => page.items);

  return (
    <>
      {entries.length > 0 && (
        <Timeline>
          {entries.map(entry => (
            <HistoryEntry key={entry.id} entry={entry} />
          ))}
        </Timeline>
      )}
      <ServerPagesStatus request={request} offlineMessage={t('history.offline')} />
      {request.hasMore && (
        <Button
          label={t('common.showMore')}
          variant="secondary"
          isBusy={request.isLoadingMore}
          onPress={request.loadMore}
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
        <ServerHistory path={`/history/${entity}/${id}`} revision={revision} />
      )}
    </>
  );
}
