import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { FloatingButton } from '../../../components/layout/FloatingButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { PendingBadge } from '../../../components/PendingBadge';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { useResourceList } from '../../../entities/resources/resourceList';
import { ResourceRow } from '../../../entities/resources/ResourceRow';
import { NoResourcesState } from '../components/NoResourcesState';
import { groupByKind } from '../groupByKind';

export function AdminResourcesScreen({ navigation }) {
  const { t } = useTranslation();
  const list = useResourceList();

  const renderItem = ({ item }) => (
    <ResourceRow
      resource={item}
      trailing={
        item.isPending ? (
          <PendingBadge />
        ) : (
          !item.active && <Badge label={t('resources.archived')} />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('ResourceForm', { id: item.id })}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('resources.manage')} />
      <GroupedList
        sections={groupByKind(t, list.records)}
        renderItem={renderItem}
        empty={
          <ListPlaceholder list={list}>
            <NoResourcesState />
          </ListPlaceholder>
        }
        onRefresh={list.refresh}
        hasFloatingButton
      />
      {list.records.length > 0 && (
        <FloatingButton
          label={t('resources.add')}
          onPress={() => navigation.navigate('ResourceForm')}
        />
      )}
    </Screen>
  );
}
