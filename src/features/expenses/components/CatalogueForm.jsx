import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { SwitchField } from '../../../components/form/SwitchField';
import { IconButton } from '../../../components/IconButton';
import { FormScreen } from '../../../components/layout/FormScreen';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';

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
  const deleteRecord = useDeleteRecord(entity, allowLeave);

  return (
    <FormScreen
      title={title}
      headerActions={
        record && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('common.delete')}
            onPress={() => deleteRecord(record, 'expenses.catalogue.deletion', name)}
          />
        )
      }
      actions={
        <SaveActions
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
