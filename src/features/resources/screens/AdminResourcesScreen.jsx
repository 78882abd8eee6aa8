import { useNavigation } from '@react-navigation/native';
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

function AdminResourceRow({ resource }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const archivedBadge = !resource.active && <Badge label={t('resources.archived')} />;
  return (
    <ResourceRow
      resource={resource}
      badge={resource.isPending ? <PendingBadge /> : archivedBadge}
      hasChevron
      onPress={() => navigation.navigate('ResourceForm', { id: resource.id })}
    />
  );
}

function renderItem({ item }) {
  return <AdminResourceRow resource={item} />;
}

export function AdminResourcesScreen({ navigation }) {
  const { t } = useTranslation();
  const list = useResourceList();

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
