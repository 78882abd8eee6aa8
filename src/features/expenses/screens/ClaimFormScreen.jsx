import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useLeaveToDetail } from '../../../entities/saves/useLeaveToDetail';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { prepareTitleSave } from '../claimSaves';

function ClaimForm({ subject }) {
  const { t } = useTranslation();
  const leaveToDetail = useLeaveToDetail(subject);
  const { currency } = useOrganisation();
  const { record } = subject;
  const { form, submitForm, isSaving, errorMessage } = useRecordForm(subject, {
    title: record?.title ?? '',
  });

  const saveClaim = () =>
    submitForm((values, target) => prepareTitleSave(values, target, currency), leaveToDetail);

  return (
    <FormScreen
      title={record ? t('expenses.action.rename') : t('expenses.list.add')}
      actions={
        <SaveActions
          label={record ? t('common.save') : t('expenses.form.create')}
          errorMessage={errorMessage}
          isBusy={isSaving}
          onPress={saveClaim}
        />
      }
    >
      <FormSection>
        <TextField
          control={form.control}
          name="title"
          label={t('expenses.form.title')}
          placeholder={t('expenses.form.placeholder')}
          hint={!record && t('expenses.form.hint')}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={saveClaim}
        />
      </FormSection>
    </FormScreen>
  );
}

export function ClaimFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="expense_claim" title={t('expenses.claim')}>
      {subject => <ClaimForm subject={subject} />}
    </RecordFormLoader>
  );
}
