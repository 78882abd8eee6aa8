import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { SwitchField } from '../../../components/form/SwitchField';
import { IconButton } from '../../../components/IconButton';
import { FormScreen } from '../../../components/layout/FormScreen';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useConfirmedDeletion } from '../../../entities/saves/useConfirmedDeletion';
import { buildDelete } from '../../../sync/changes';

/** The frame of the category and rate forms. `recordForm` is the result of `useRecordForm`. */
export function CatalogueForm({
  title,
  subject: { entity, record },
  name,
  recordForm,
  prepareSave,
  children,
}) {
  const { t } = useTranslation();
  const { form, submitForm, allowLeave, isSaving, errorMessage } = recordForm;
  const deleteAfterConfirmation = useConfirmedDeletion(allowLeave);
  const deleteRecord = () =>
    deleteAfterConfirmation(
      {
        title: t('expenses.catalogue.deleteTitle', { name }),
        message: t('expenses.catalogue.deleteMessage'),
      },
      { label: name, changes: [buildDelete(entity, record)] },
    );

  return (
    <FormScreen
      title={title}
      headerActions={
        record && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('common.delete')}
            onPress={deleteRecord}
          />
        )
      }
      actions={
        <SaveActions
          label={t('common.save')}
          errorMessage={errorMessage}
          isBusy={isSaving}
          onPress={() => submitForm(prepareSave)}
        />
      }
    >
      <FormSection>{children}</FormSection>
      {record && (
        <FormSection>
          <SwitchField
            control={form.control}
            name="active"
            label={t('expenses.catalogue.active')}
            hint={t('expenses.catalogue.activeHint')}
          />
        </FormSection>
      )}
    </FormScreen>
  );
}
