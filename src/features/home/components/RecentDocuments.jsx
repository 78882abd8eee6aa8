import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { ListSkeleton } from '../../../components/states/ListSkeleton';
import { DOCUMENT_LIST } from '../../../entities/documents/documentList';
import { DocumentRow } from '../../../entities/documents/DocumentRow';
import { useRecordList } from '../../../entities/records/useRecordList';

const ROW_COUNT = 4;

function isCurrent(document) {
  return document.status !== 'archived';
}

export function RecentDocuments() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records, status } = useRecordList(DOCUMENT_LIST, { filter: isCurrent, params: null });
  const hasRecords = records.length > 0;
  const link = { label: t('home.recent.all'), onPress: () => navigation.navigate('Documents') };

  if (!hasRecords && status === 'loading') return <ListSkeleton rowCount={ROW_COUNT} />;
  return (
    <>
      <SectionHeading title={t('home.recent.title')} link={hasRecords ? link : undefined} />
      <RowGroup>
        {records.slice(0, ROW_COUNT).map(document => (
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
