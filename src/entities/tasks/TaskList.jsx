import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TaskRow } from './TaskRow';
import { TaskViewChips } from './TaskViewChips';
import { useTaskSections } from './useTaskSections';
import { FloatingButton } from '../../components/layout/FloatingButton';
import { GroupedList } from '../../components/list/GroupedList';
import { EmptyState } from '../../components/states/EmptyState';
import { ListPlaceholder } from '../records/ListPlaceholder';
import { useNow } from '../records/useNow';

/** Fills the rest of a `Screen`, and brings its own floating button. */
export function TaskList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [view, setView] = useState({ scope: 'mine', status: 'open' });
  const { list, sections } = useTaskSections(view, now);
  const renderItem = useCallback(({ item }) => <TaskRow task={item} now={now} />, [now]);
  const isDelegated = view.scope === 'delegated';
  const emptyKey = view.status === 'done' ? 'done' : view.scope;
  const addAction = {
    label: t('tasks.add'),
    onPress: () => navigation.navigate('TaskForm', { isDelegated }),
  };

  return (
    <View className="flex-1">
      <TaskViewChips view={view} onChange={setView} />
      <GroupedList
        key={`${view.scope}:${view.status}`}
        sections={sections}
        renderItem={renderItem}
        empty={
          <ListPlaceholder list={list}>
            <EmptyState
              icon={isDelegated ? 'people-outline' : 'checkmark-done-outline'}
              tone="info"
              title={t(`tasks.empty.${emptyKey}.title`)}
              message={t(`tasks.empty.${emptyKey}.message`)}
              action={{ ...addAction, icon: 'add' }}
            />
          </ListPlaceholder>
        }
        onRefresh={list.refresh}
        onEndReached={list.loadMore}
        isLoadingMore={list.isLoadingMore}
        hasFloatingButton
      />
      {sections.length > 0 && <FloatingButton {...addAction} />}
    </View>
  );
}
