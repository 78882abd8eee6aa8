import { TASK_PRIORITIES } from '@parafa/domain/tasks';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { UserField } from '../../../entities/users/UserField';
import { DocumentAccessNotice } from '../components/DocumentAccessNotice';
import { DueField } from '../components/DueField';
import { RelatedRecordField } from '../components/RelatedRecordField';
import { useTaskForm } from '../hooks/useTaskForm';

function TaskFields({ control }) {
  const { t } = useTranslation();
  const [assigneeId, relatedType, relatedId] = useWatch({
    control,
    name: ['assigneeId', 'relatedType', 'relatedId'],
  });
  const priorityOptions = TASK_PRIORITIES.map(value => ({
    value,
    label: t(`tasks.priority.${value}`),
  }));

  return (
    <>
      <FormSection>
        <TextField
          control={control}
          name="title"
          label={t('tasks.field.title')}
          placeholder={t('tasks.form.titlePlaceholder')}
          returnKeyType="done"
        />
        <UserField control={control} name="assigneeId" label={t('tasks.field.assignee')} />
        <DueField control={control} />
        <ChoiceField
          control={control}
          name="priority"
          label={t('tasks.field.priority')}
          options={priorityOptions}
        />
      </FormSection>
      <FormSection>
        <RelatedRecordField control={control} />
        {relatedType === 'document' && relatedId && (
          <DocumentAccessNotice documentId={relatedId} assigneeId={assigneeId} />
        )}
        <TextField
          control={control}
          name="description"
          label={t('tasks.field.description')}
          placeholder={t('tasks.form.optional')}
          multiline
        />
      </FormSection>
    </>
  );
}

function TaskForm({ subject }) {
  const { t } = useTranslation();
  const { control, saveTask, isSaving, errorMessage } = useTaskForm(subject);
  const actions = <SaveActions errorMessage={errorMessage} isBusy={isSaving} onPress={saveTask} />;

  return (
    <FormScreen
      title={subject.record ? t('tasks.form.editTitle') : t('tasks.form.newTitle')}
      actions={actions}
    >
      <TaskFields control={control} />
    </FormScreen>
  );
}

export function TaskFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="task" title={t('tasks.form.editTitle')}>
      {subject => <TaskForm subject={subject} />}
    </RecordFormLoader>
  );
}
