import { canChangeTask, canCompleteTask } from '@parafa/domain/tasks';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { StackHeader } from '../../../components/layout/StackHeader';
import { TextCard } from '../../../components/TextCard';
import { CommentThread } from '../../../entities/comments/CommentThread';
import { useShareOffer } from '../../../entities/documents/useShareOffer';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useRecord } from '../../../entities/records/useRecord';
import { useToggleTask } from '../../../entities/tasks/useToggleTask';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { DocumentAccessNotice } from '../components/DocumentAccessNotice';
import { RelatedRecordCard } from '../components/RelatedRecordCard';
import { TaskMenu } from '../components/TaskMenu';
import { TaskSummary } from '../components/TaskSummary';

function TaskDetail({ task, onRefresh }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const toggleTask = useToggleTask();
  const offerSharing = useShareOffer();
  const { assigneeId, relatedType, relatedId } = task;
  const isOpen = task.status === 'open';

  return (
    <Screen>
      <StackHeader
        title={t('tasks.task')}
        actions={canChangeTask(user, task) && <TaskMenu task={task} />}
      />
      <ScrollContent onRefresh={onRefresh}>
        <TaskSummary task={task} />
        <TextCard title={t('tasks.field.description')} text={task.description} />
        {relatedId && <RelatedRecordCard relatedType={relatedType} relatedId={relatedId} />}
        {isOpen && relatedType === 'document' && (
          <DocumentAccessNotice
            documentId={relatedId}
            assigneeId={assigneeId}
            onShare={() => offerSharing(relatedId, [assigneeId])}
          />
        )}
        <SectionHeading title={t('tasks.detail.comments')} />
        <CommentThread targetType="task" targetId={task.id} label={task.title} />
      </ScrollContent>
      {canCompleteTask(user, task) && (
        <ActionBar>
          <Button
            label={isOpen ? t('tasks.detail.complete') : t('tasks.detail.reopen')}
            icon={isOpen ? 'checkmark' : 'arrow-undo-outline'}
            variant={isOpen ? 'primary' : 'secondary'}
            onPress={() => toggleTask(task)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

export function TaskDetailScreen({ route }) {
  const { t } = useTranslation();
  const { record, status, refresh } = useRecord('task', route.params.id);

  if (!record) {
    return <MissingRecordScreen title={t('tasks.task')} status={status} onRetry={refresh} />;
  }
  return <TaskDetail key={record.id} task={record} onRefresh={refresh} />;
}
