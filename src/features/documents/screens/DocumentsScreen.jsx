import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { FloatingButton } from '../../../components/layout/FloatingButton';
import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { SearchField } from '../../../components/SearchField';
import { DocumentRow } from '../../../entities/documents/DocumentRow';
import { ExportButton } from '../../../entities/exports/ExportButton';
import { useNow } from '../../../entities/records/useNow';
import { selectRecords } from '../../../sync/overlay';
import { DocumentFilterChips } from '../components/DocumentFilterChips';
import { DocumentsPlaceholder } from '../components/DocumentsPlaceholder';
import { useDocumentSearch } from '../hooks/useDocumentSearch';
import { splitByWeek } from '../splitByWeek';

function renderDocument({ item }) {
  return <DocumentRow document={item} />;
}

function useWeekSections(documents) {
  const { t } = useTranslation();
  const now = useNow();
  return useMemo(() => {
    const { thisWeek, earlier } = splitByWeek(documents, now);
    return [
      { key: 'thisWeek', title: t('documents.list.thisWeek'), items: thisWeek },
      { key: 'earlier', title: t('documents.list.earlier'), items: earlier },
    ];
  }, [documents, now, t]);
}

export function DocumentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useDocumentSearch();
  const { list } = search;
  const sections = useWeekSections(list.records);
  const hasDocuments = useSelector(state => selectRecords(state, 'document').length > 0);
  const hasControls = hasDocuments || list.status !== 'ready';
  const openForm = () => navigation.navigate('DocumentForm');

  return (
    <Screen>
      <TabHeader
        title={t('navigation.documents')}
        actions={hasDocuments && <ExportButton kind="documents" />}
      />
      {hasControls && (
        <View className="gap-3 px-4 pb-3">
          <SearchField
            value={search.query}
            onChangeText={search.setQuery}
            placeholder={t('documents.list.searchPlaceholder')}
          />
          <DocumentFilterChips filters={search.filters} onChange={search.setFilters} />
        </View>
      )}
      <GroupedList
        sections={sections}
        renderItem={renderDocument}
        empty={
          <DocumentsPlaceholder search={search} hasDocuments={hasDocuments} onAdd={openForm} />
        }
        onRefresh={list.refresh}
        onEndReached={list.loadMore}
        isLoadingMore={list.isLoadingMore}
        hasFloatingButton={hasControls}
      />
      {hasControls && <FloatingButton label={t('documents.list.add')} onPress={openForm} />}
    </Screen>
  );
}
