import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TASK_LIST } from './taskListDefinition';
import { TaskRow } from './TaskRow';
import { DashedButton } from '../../components/DashedButton';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { RowGroup } from '../../components/list/RowGroup';
import { TextLink } from '../../components/TextLink';
import { useNow } from '../records/useNow';
import { useRecordList } from '../records/useRecordList';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

/** A section of a record's detail screen: its tasks that the user may see, open ones first. */
export function RelatedTasks({ relatedType, relatedId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const filter = useCallback(
    task => task.relatedType === relatedType && task.relatedId === relatedId,
    [relatedType, relatedId],
  );
  const relation = { relatedType, relatedId };
  const { records, loadMore } = useRecordList(TASK_LIST, { filter, params: relation });

  function showMoreTasks() {
    setVisibleCount(visibleCount + PAGE_SIZE);
    loadMore();
  }

  return (
    <>
      <SectionHeading title={t('tasks.title')} />
      <RowGroup>
        {records.slice(0, visibleCount).map(task => (
          <TaskRow key={task.id} task={task} now={now} isRelatedHidden />
        ))}
        {records.length > visibleCount && (
          <TextLink label={t('tasks.showMore')} onPress={showMoreTasks} />
        )}
      </RowGroup>
      <DashedButton
        label={t('tasks.add')}
        onPress={() => navigation.navigate('TaskForm', relation)}
      />
    </>
  );
}
