import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/layout/FormScreen';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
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
    <SaveActions
      errorMessage={errorMessage}
      label={isDraft ? t('documents.form.register') : t('common.save')}
      isBusy={isSubmitting}
      isDisabled={isSavingDraft}
      onPress={() => saveDocument({ isDraftSave: false })}
    >
      {isDraft && (
        <Button
          label={t('documents.form.saveDraft')}
          variant="secondary"
          isBusy={isSavingDraft}
          isDisabled={isSubmitting}
          onPress={() => saveDocument({ isDraftSave: true })}
        />
      )}
    </SaveActions>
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
