import { ACTIVITY_FIELDS } from '@parafa/domain/activities';
import { pickFields } from '@parafa/domain/records';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { joinParts } from '../../../components/joinParts';
import { showToast } from '../../../components/toast/showToast';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { usePlatform } from '../../../platform/PlatformContext';
import { ActivityFields } from '../components/ActivityFields';
import { CrmForm } from '../components/CrmForm';
import { prepareActivitySave } from '../crmSaves';
import { useSelectedCompany } from '../hooks/useSelectedCompany';

/** A new activity takes the route's `companyId`, `contactId` and `type`. */
function useActivityValues(record) {
  const { clock } = usePlatform();
  const { companyId = null, contactId = null, type = 'call' } = useRoute().params ?? {};
  const [at] = useState(() => clock.now().toISOString());
  return record
    ? pickFields(record, ACTIVITY_FIELDS)
    : { companyId, contactId, type, body: '', at };
}

function ActivityForm({ subject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { record } = subject;
  const initialValues = useActivityValues(record);
  const recordForm = useRecordForm(subject, initialValues);
  const company = useSelectedCompany(recordForm.form.control);
  const deleteRecord = useDeleteRecord('activity', recordForm.allowLeave);
  const getLabel = ({ type }) => joinParts([t(`crm.activity.type.${type}`), company?.name]);

  function closeForm() {
    navigation.goBack();
    showToast({ message: t('crm.activity.saved') });
  }

  function saveActivity() {
    return recordForm.submitForm(
      (values, target) => prepareActivitySave(values, target, getLabel(values)),
      closeForm,
    );
  }

  const deleteButton = record && (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('crm.activity.delete')}
      onPress={() => deleteRecord(record, 'crm.activity.deletion', getLabel(record))}
    />
  );

  return (
    <CrmForm
      subject={subject}
      recordForm={recordForm}
      onSave={saveActivity}
      headerActions={deleteButton}
    >
      <ActivityFields
        form={recordForm.form}
        isBodyFocused={!record && initialValues.companyId !== null}
      />
    </CrmForm>
  );
}

export function ActivityFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="activity" title={t('crm.activity.edit')}>
      {subject => <ActivityForm subject={subject} />}
    </RecordFormLoader>
  );
}
