import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { GroupedList } from '../../../components/list/GroupedList';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { useNow } from '../../../entities/records/useNow';
import { useRecordList } from '../../../entities/records/useRecordList';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { NoSearchResults } from '../components/NoSearchResults';
import { SearchHeader } from '../components/SearchHeader';
import { SEARCH_KINDS } from '../searchKinds';
import { SEARCH_LISTS } from '../searchLists';

/** Every match of one kind. */
export function SearchKindScreen({ route: { params } }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(params.query);
  const kind = SEARCH_KINDS[params.entity];
  const list = useRecordList(SEARCH_LISTS[params.entity], { query });
  const now = useNow();
  const renderItem = useCallback(({ item }) => kind.renderRow(item, now), [kind, now]);
  const title = t(`search.kind.${params.entity}.title`);

  return (
    <Screen>
      <SearchHeader
        value={query}
        onChangeText={setQuery}
        placeholder={title}
        autoFocus={params.query === ''}
      />
      <GroupedList
        sections={[{ key: params.entity, title, items: list.records }]}
        renderItem={renderItem}
        footer={<OfflineNotice message={t('search.offline')} />}
        empty={
          <ListPlaceholder list={list}>
            {!list.isLoadingMore && <NoSearchResults />}
          </ListPlaceholder>
        }
        onEndReached={list.loadMore}
        isLoadingMore={list.isLoadingMore}
      />
    </Screen>
  );
}
