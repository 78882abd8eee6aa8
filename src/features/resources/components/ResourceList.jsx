import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AvailabilityBadge } from './AvailabilityBadge';
import { NoResourcesState } from './NoResourcesState';
import { GroupedList } from '../../../components/list/GroupedList';
import { SearchField } from '../../../components/SearchField';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { isActiveResource, useResourceList } from '../../../entities/resources/resourceList';
import { ResourceRow } from '../../../entities/resources/ResourceRow';
import { groupByKind } from '../groupByKind';

export function ResourceList({ bookings, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const list = useResourceList({ query, filter: isActiveResource });
  const hasQuery = query !== '';

  // Resources arrive before their bookings, so until the first pull ends none is known to be free.
  const renderItem = ({ item }) => (
    <ResourceRow
      resource={item}
      availability={
        list.status === 'ready' && (
          <AvailabilityBadge resource={item} bookings={bookings} now={now} />
        )
      }
      onPress={() => navigation.navigate('ResourceDetail', { id: item.id })}
    />
  );

  return (
    <GroupedList
      sections={groupByKind(t, list.records)}
      renderItem={renderItem}
      header={
        (hasQuery || list.records.length > 0) && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('resources.searchPlaceholder')}
          />
        )
      }
      empty={
        <ListPlaceholder list={list} onClearFilters={hasQuery ? () => setQuery('') : undefined}>
          <NoResourcesState />
        </ListPlaceholder>
      }
      onRefresh={list.refresh}
    />
  );
}
