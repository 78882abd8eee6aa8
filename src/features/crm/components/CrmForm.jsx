import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../components/layout/FormScreen';
import { SaveActions } from '../../../entities/saves/SaveActions';

/** `subject` comes from `RecordFormLoader`, and `recordForm` from `useRecordForm`. */
export function CrmForm({ subject, recordForm, onSave, ...screenProps }) {
  const { t } = useTranslation();
  const { isSaving, errorMessage } = recordForm;

  const actions = <SaveActions errorMessage={errorMessage} isBusy={isSaving} onPress={onSave} />;

  const title = t(`crm.${subject.entity}.${subject.record ? 'edit' : 'new'}`);
  return <FormScreen title={title} actions={actions} {...screenProps} />;
}
