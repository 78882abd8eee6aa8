import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { showToast } from '../../../components/toast/showToast';
import { AssigneePreview } from '../../../entities/processes/AssigneePreview';
import { prepareStart } from '../../../entities/processes/processSaves';
import { TemplateField } from '../../../entities/processes/TemplateField';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { getDefaultTemplateId } from '../../../entities/templates/getDefaultTemplateId';
import { useApplicableTemplates } from '../../../entities/templates/useApplicableTemplates';

const TARGET_TYPE = 'none';

function ProcessFields({ control }) {
  const { t } = useTranslation();
  return (
    <FormSection>
      <TemplateField
        control={control}
        name="templateId"
        label={t('workflow.start.template')}
        targetType={TARGET_TYPE}
        isRequired
      />
      <TextField
        control={control}
        name="title"
        label={t('workflow.start.subject')}
        placeholder={t('workflow.start.subjectPlaceholder')}
      />
      <TextField
        control={control}
        name="description"
        label={t('workflow.start.description')}
        placeholder={t('workflow.start.descriptionPlaceholder')}
        multiline
      />
    </FormSection>
  );
}

function ProcessForm({ subject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const templates = useApplicableTemplates(TARGET_TYPE);
  const { form, submitForm, isSaving, errorMessage } = useRecordForm(subject, {
    templateId: getDefaultTemplateId(templates),
    title: '',
    description: '',
  });
  const templateId = useWatch({ control: form.control, name: 'templateId' });
  const template = templates.find(({ id }) => id === templateId);

  function prepareSave({ title, description }, { id }) {
    return prepareStart({ id, template, targetType: TARGET_TYPE, title, description });
  }

  function showProcess(status) {
    showToast({ message: t(`workflow.start.${status}`) });
    navigation.replace('ProcessDetail', { id: subject.id });
  }

  const actions = (
    <SaveActions
      errorMessage={errorMessage}
      label={t('workflow.start.action')}
      isBusy={isSaving}
      isDisabled={templates.length === 0}
      onPress={() => submitForm(prepareSave, showProcess)}
    />
  );

  return (
    <FormScreen title={t('workflow.start.title')} actions={actions}>
      <ProcessFields control={form.control} />
      {template && (
        <>
          <SectionHeading title={t('workflow.start.steps')} />
          <AssigneePreview template={template} />
        </>
      )}
    </FormScreen>
  );
}

export function ProcessFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="process" title={t('workflow.start.title')}>
      {subject => <ProcessForm subject={subject} />}
    </RecordFormLoader>
  );
}
