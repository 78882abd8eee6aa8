import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/layout/FormScreen';
import { Notice } from '../../../components/Notice';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { DocumentFields } from '../components/DocumentFields';
import { useDocumentForm } from '../hooks/useDocumentForm';

function DocumentForm({ subject }) {
  const { t } = useTranslation();
  const { record } = subject;
  const {
    control,
    invoiceFill,
    hasTemplate,
    saveDocument,
    isSubmitting,
    isSavingDraft,
    errorMessage,
  } = useDocumentForm(subject);
  const isDraft = record === undefined || record.status === 'draft';

  const actions = (
    <>
      {errorMessage && (
        <View className="w-full">
          <Notice tone="danger" message={errorMessage} />
        </View>
      )}
      {isDraft && (
        <Button
          label={t('documents.form.saveDraft')}
          variant="secondary"
          isBusy={isSavingDraft}
          isDisabled={isSubmitting}
          onPress={() => saveDocument({ isDraftSave: true })}
        />
      )}
      <Button
        label={isDraft ? t('documents.form.register') : t('common.save')}
        isBusy={isSubmitting}
        isDisabled={isSavingDraft}
        onPress={() => saveDocument({ isDraftSave: false })}
      />
    </>
  );

  return (
    <FormScreen
      title={record ? t('documents.form.editTitle') : t('documents.form.newTitle')}
      caption={isDraft && hasTemplate && t('documents.form.templateHint')}
      actions={actions}
    >
      <DocumentFields
        control={control}
        isDraft={isDraft}
        invoiceFill={invoiceFill}
        counterpartyName={record?.counterpartyName}
      />
    </FormScreen>
  );
}

export function DocumentFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="document" title={t('documents.form.editTitle')}>
      {subject => <DocumentForm subject={subject} />}
    </RecordFormLoader>
  );
}
