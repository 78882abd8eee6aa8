import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { TASK_LIST } from './taskListDefinition';
import { TaskRow } from './TaskRow';
import { DashedButton } from '../../components/DashedButton';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { ExpandableList } from '../../components/list/ExpandableList';
import { useNow } from '../records/useNow';
import { useRecordList } from '../records/useRecordList';

const INITIAL_ROW_COUNT = 5;

/** A section of a record's detail screen: its tasks that the user may see, open ones first. */
export function RelatedTasks({ relatedType, relatedId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const filter = useCallback(
    task => task.relatedType === relatedType && task.relatedId === relatedId,
    [relatedType, relatedId],
  );
  const relation = { relatedType, relatedId };
  const { records, loadMore } = useRecordList(TASK_LIST, { filter, params: relation });

  return (
    <>
      <SectionHeading title={t('tasks.title')} />
      <ExpandableList
        items={records}
        renderItem={task => <TaskRow key={task.id} task={task} now={now} isRelatedHidden />}
        initialCount={INITIAL_ROW_COUNT}
        onLoadMore={loadMore}
      />
      <DashedButton
        label={t('tasks.add')}
        onPress={() => navigation.navigate('TaskForm', relation)}
      />
    </>
  );
}
