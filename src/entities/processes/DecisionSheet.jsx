import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { prepareDecision } from './processSaves';
import { TextField } from '../../components/form/TextField';
import { CommandSheet } from '../saves/CommandSheet';
import { useUserNames } from '../users/useUserNames';

/** @param {{ action: 'complete' | 'approve' | 'reject' }} props */
export function DecisionSheet({ action, process, target, ...sheetProps }) {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  const form = useForm({ defaultValues: { comment: '' } });

  return (
    <CommandSheet
      {...sheetProps}
      textPrefix="workflow"
      action={action}
      title={t(`workflow.${action}.title`, { context: target?.type })}
      description={t(`workflow.${action}.description`, { name: getUserName(process.requesterId) })}
      isDestructive={action === 'reject'}
      form={form}
      prepareSave={values => prepareDecision({ process, target }, action, values)}
    >
      <TextField
        control={form.control}
        name="comment"
        label={t('workflow.comment')}
        placeholder={t(`workflow.${action}.placeholder`)}
        multiline
      />
    </CommandSheet>
  );
}
