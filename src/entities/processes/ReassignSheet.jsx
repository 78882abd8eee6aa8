import { checkNewAssignee } from '@parafa/domain/assignees';
import { getActiveStep } from '@parafa/domain/processes';
import { useCallback } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { prepareReassignment } from './processSaves';
import { TextField } from '../../components/form/TextField';
import { useCachedRecord } from '../records/useRecord';
import { CommandSheet } from '../saves/CommandSheet';
import { UserField } from '../users/UserField';

export function ReassignSheet({ process, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { assigneeId: null, comment: '' } });
  const assignee = useCachedRecord('user', useWatch({ control: form.control, name: 'assigneeId' }));
  const step = getActiveStep(process);
  const isEligible = useCallback(
    user => checkNewAssignee(user, step, process) === null,
    [step, process],
  );

  return (
    <CommandSheet
      {...sheetProps}
      textPrefix="workflow"
      action="reassign"
      title={t('workflow.reassign.title')}
      description={t('workflow.reassign.description', { context: step.kind })}
      form={form}
      prepareSave={({ comment }) => prepareReassignment(process, { assignee, comment })}
    >
      <UserField
        control={form.control}
        name="assigneeId"
        label={t('workflow.reassign.assignee')}
        filter={isEligible}
      />
      <TextField
        control={form.control}
        name="comment"
        label={t('workflow.comment')}
        placeholder={t('workflow.reassign.placeholder')}
        multiline
      />
    </CommandSheet>
  );
}
