import { TEMPLATE_CATEGORIES } from '@parafa/domain/templates';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { FormScreen } from '../../../components/layout/FormScreen';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';
import { ScopeFields } from '../components/ScopeFields';
import { StepList } from '../components/StepList';
import { prepareTemplateSave, toTemplateValues } from '../templateSaves';

function TemplateForm({ subject }) {
  const { t } = useTranslation();
  const { record } = subject;
  const { form, submitForm, allowLeave, isSaving, errorMessage } = useRecordForm(
    subject,
    toTemplateValues(record),
  );
  const deleteRecord = useDeleteRecord('template', allowLeave);
  const { control } = form;
  const categoryOptions = TEMPLATE_CATEGORIES.map(value => ({
    value,
    label: t(`templates.category.${value}`),
    ...CATEGORY_APPEARANCE[value],
  }));

  return (
    <FormScreen
      title={record ? t('templates.form.editTitle') : t('templates.form.newTitle')}
      headerActions={
        record && (
          <IconButton
            icon="trash-outline"
            label={t('templates.delete.action')}
            onPress={() => deleteRecord(record, 'templates.delete')}
          />
        )
      }
      caption={record && form.formState.isDirty && t('templates.form.runningHint')}
      actions={
        <SaveActions
          errorMessage={errorMessage}
          isBusy={isSaving}
          onPress={() => submitForm(prepareTemplateSave)}
        />
      }
      isScrollable={false}
    >
      <StepList
        control={control}
        header={
          <>
            <TextField
              control={control}
              name="name"
              label={t('templates.field.name')}
              placeholder={t('templates.form.namePlaceholder')}
            />
            <SelectField
              control={control}
              name="category"
              label={t('templates.field.category')}
              options={categoryOptions}
            />
          </>
        }
        footer={<ScopeFields control={control} />}
      />
    </FormScreen>
  );
}

export function TemplateFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="template" title={t('templates.form.editTitle')}>
      {subject => <TemplateForm subject={subject} />}
    </RecordFormLoader>
  );
}
