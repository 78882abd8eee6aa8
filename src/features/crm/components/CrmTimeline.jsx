import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityEntry } from './ActivityEntry';
import { DocumentEntry } from './DocumentEntry';
import { StageChangeEntry } from './StageChangeEntry';
import { IconTile } from '../../../components/IconTile';
import { ExpandableList } from '../../../components/list/ExpandableList';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { Timeline } from '../../../components/Timeline';
import { buildTimeline } from '../buildTimeline';

const INITIAL_ENTRY_COUNT = 8;

function renderEntry(entry) {
  if (entry.kind === 'activity') return <ActivityEntry key={entry.key} entry={entry} />;
  if (entry.kind === 'document') return <DocumentEntry key={entry.key} entry={entry} />;
  return <StageChangeEntry key={entry.key} entry={entry} isLinked />;
}

/** Each prop is a list from `useRecordList`. A contact has `activities` alone. */
export function CrmTimeline({ activities, opportunities, documents }) {
  const { t } = useTranslation();
  const entries = useMemo(
    () =>
      buildTimeline({
        activities: activities.records,
        opportunities: opportunities?.records,
        documents: documents?.records,
      }),
    [activities.records, opportunities?.records, documents?.records],
  );

  function loadMore() {
    for (const list of [activities, opportunities, documents]) list?.loadMore();
  }

  if (entries.length > 0) {
    return (
      <ExpandableList
        items={entries}
        renderItem={renderEntry}
        onLoadMore={loadMore}
        Container={Timeline}
        initialCount={INITIAL_ENTRY_COUNT}
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="time-outline" tone="info" />}
        title={t('crm.timeline.emptyTitle')}
        subtitle={t('crm.timeline.emptyMessage')}
      />
    </RowGroup>
  );
}
