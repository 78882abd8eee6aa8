import { FloatingButton } from '../../../components/layout/FloatingButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';

/** The frame of the category and rate lists. Other props go to `GroupedList`. */
export function CatalogueList({ title, list, emptyState, addAction, ...listProps }) {
  const hasRecords = list.records.length > 0;
  return (
    <Screen>
      <StackHeader title={title} />
      <GroupedList
        {...listProps}
        empty={
          <ListPlaceholder list={list}>
            <EmptyState {...emptyState} action={{ ...addAction, icon: 'add' }} />
          </ListPlaceholder>
        }
        onRefresh={list.refresh}
        hasFloatingButton={hasRecords}
      />
      {hasRecords && <FloatingButton {...addAction} />}
    </Screen>
  );
}
