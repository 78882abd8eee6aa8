import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/layout/FormScreen';
import { Notice } from '../../../components/Notice';

/** `subject` comes from `RecordFormLoader`, and `recordForm` from `useRecordForm`. */
export function CrmForm({ subject, recordForm, onSave, ...screenProps }) {
  const { t } = useTranslation();
  const { isSaving, errorMessage } = recordForm;

  const actions = (
    <>
      {errorMessage && (
        <View className="w-full">
          <Notice tone="danger" message={errorMessage} />
        </View>
      )}
      <Button label={t('common.save')} isBusy={isSaving} onPress={onSave} />
    </>
  );

  const title = t(`crm.${subject.entity}.${subject.record ? 'edit' : 'new'}`);
  return <FormScreen title={title} actions={actions} {...screenProps} />;
}
