import { RESOURCE_KINDS } from '@parafa/domain/resources';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormSection } from '../../../components/form/FormSection';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { KIND_APPEARANCE } from '../../../entities/resources/resourceAppearance';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { prepareResourceSave, toResourceValues } from '../prepareResourceSave';

function ResourceForm({ subject }) {
  const { t } = useTranslation();
  const { record } = subject;
  const { form, submitForm, allowLeave, isSaving, errorMessage } = useRecordForm(
    subject,
    toResourceValues(record),
  );
  const { control } = form;
  const deleteRecord = useDeleteRecord('resource', allowLeave);
  const kindOptions = RESOURCE_KINDS.map(kind => ({
    value: kind,
    label: t(`resources.kind.${kind}`),
    icon: KIND_APPEARANCE[kind].icon,
  }));

  const actions = (
    <SaveActions
      errorMessage={errorMessage}
      isBusy={isSaving}
      onPress={() => submitForm(prepareResourceSave)}
    >
      {record?.active && (
        <Button
          variant="dangerOutline"
          label={t('common.delete')}
          isDisabled={isSaving}
          onPress={() => deleteRecord(record, 'resources.delete')}
        />
      )}
    </SaveActions>
  );

  return (
    <FormScreen
      title={record ? t('resources.form.editTitle') : t('resources.form.newTitle')}
      actions={actions}
    >
      <FormSection>
        <TextField control={control} name="name" label={t('resources.form.name')} />
        <ChoiceField
          control={control}
          name="kind"
          label={t('resources.form.kind')}
          options={kindOptions}
        />
        <TextField
          control={control}
          name="capacity"
          label={t('resources.form.capacity')}
          hint={t('resources.form.capacityHint')}
          inputMode="numeric"
        />
        {record && (
          <SwitchField
            control={control}
            name="active"
            label={t('resources.form.active')}
            hint={t('resources.form.activeHint')}
          />
        )}
      </FormSection>
    </FormScreen>
  );
}

export function ResourceFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="resource" title={t('resources.form.editTitle')}>
      {subject => <ResourceForm subject={subject} />}
    </RecordFormLoader>
  );
}
