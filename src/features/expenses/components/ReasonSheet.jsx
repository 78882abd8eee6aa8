import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/form/TextField';
import { CommandSheet } from '../../../entities/saves/CommandSheet';
import { useUserNames } from '../../../entities/users/useUserNames';
import { prepareClaimCommand } from '../claimSaves';

/** @param {{ action: 'reject' | 'return' }} props */
export function ReasonSheet({ action, claim, ...sheetProps }) {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  const form = useForm({ defaultValues: { reason: '' } });

  return (
    <CommandSheet
      {...sheetProps}
      textPrefix="expenses.command"
      action={action}
      title={t(`expenses.command.${action}.title`)}
      description={t('expenses.reason.description', { name: getUserName(claim.userId) })}
      isDestructive
      form={form}
      prepareSave={values => prepareClaimCommand(claim, action, values)}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('expenses.reason.label')}
        placeholder={t('expenses.reason.placeholder')}
        multiline
      />
    </CommandSheet>
  );
}
