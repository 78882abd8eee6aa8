import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { prepareCancellation } from './processSaves';
import { TextField } from '../../components/form/TextField';
import { CommandSheet } from '../saves/CommandSheet';

export function CancelSheet({ process, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });

  return (
    <CommandSheet
      {...sheetProps}
      textPrefix="workflow"
      action="cancel"
      title={t('workflow.cancel.title')}
      description={t('workflow.cancel.description')}
      isDestructive
      form={form}
      prepareSave={values => prepareCancellation(process, values)}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('workflow.cancel.reason')}
        placeholder={t('workflow.cancel.placeholder')}
        multiline
      />
    </CommandSheet>
  );
}
