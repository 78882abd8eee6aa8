import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconTile } from '../../../components/IconTile';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { ListSkeleton } from '../../../components/states/ListSkeleton';
import { DOCUMENT_LIST } from '../../../entities/documents/documentList';
import { DocumentRow } from '../../../entities/documents/DocumentRow';
import { pickFirstRecords } from '../../../entities/records/listRecords';
import { selectCacheStatus } from '../../../entities/records/selectCacheStatus';
import { selectRecords } from '../../../sync/overlay';

const ROW_COUNT = 4;

function isCurrent(document) {
  return document.status !== 'archived';
}

const selectRecentDocuments = createSelector(
  [state => selectRecords(state, 'document')],
  documents => pickFirstRecords(documents.filter(isCurrent), DOCUMENT_LIST.compare, ROW_COUNT),
);

export function RecentDocuments() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useSelector(selectRecentDocuments);
  const status = useSelector(selectCacheStatus);
  const hasRecords = records.length > 0;
  const link = { label: t('home.recent.all'), onPress: () => navigation.navigate('Documents') };

  if (!hasRecords && status === 'loading') return <ListSkeleton rowCount={ROW_COUNT} />;
  return (
    <>
      <SectionHeading title={t('home.recent.title')} link={hasRecords ? link : undefined} />
      <RowGroup>
        {records.map(document => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {!hasRecords && (
          <ListRow
            leading={<IconTile icon="scan-outline" tone="accent" />}
            title={t('home.recent.emptyTitle')}
            subtitle={t('home.recent.emptyMessage')}
            hasChevron
            onPress={() => navigation.navigate('DocumentForm')}
          />
        )}
      </RowGroup>
    </>
  );
}
