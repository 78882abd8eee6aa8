import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../../../components/layout/FloatingButton';
import { GroupedList } from '../../../components/list/GroupedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';

/**
 * One segment of the CRM tab. `list` comes from `useRecordList`. `emptyMessage` replaces the
 * first-use state when a filter has no records.
 */
export function CrmList({ entity, icon, formRouteName, list, search, emptyMessage, ...listProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addLabel = t(`crm.${entity}.add`);
  const openForm = () => navigation.navigate(formRouteName);
  const isFirstUse =
    list.status === 'ready' && list.records.length === 0 && !search.query && !emptyMessage;
  const emptyProps = emptyMessage
    ? { title: t('crm.emptyFilter'), message: emptyMessage }
    : {
        title: t(`crm.${entity}.emptyTitle`),
        message: t(`crm.${entity}.emptyMessage`),
        action: { label: addLabel, icon: 'add', onPress: openForm },
      };

  return (
    <>
      <GroupedList
        {...listProps}
        empty={
          <ListPlaceholder
            list={list}
            onClearFilters={search.query ? search.clearQuery : undefined}
          >
            <EmptyState icon={icon} {...emptyProps} />
          </ListPlaceholder>
        }
        onRefresh={list.refresh}
        onEndReached={list.loadMore}
        isLoadingMore={list.isLoadingMore}
        hasFloatingButton={!isFirstUse}
      />
      {!isFirstUse && <FloatingButton label={addLabel} onPress={openForm} />}
    </>
  );
}
