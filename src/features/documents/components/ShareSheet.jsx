import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccessList } from './AccessList';
import { Button } from '../../../components/Button';
import { SwitchField } from '../../../components/form/SwitchField';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheet/Sheet';
import { useGuardedClose } from '../../../components/sheet/useGuardedClose';
import { useFormSave } from '../../../entities/saves/useFormSave';
import { buildCommand } from '../../../sync/changes';

/** The document as it was when the sheet opened, so that a change made meanwhile is a conflict. */
function useBaseDocument(document, isOpen) {
  const [baseDocument, setBaseDocument] = useState(document);
  if (!isOpen && baseDocument !== document) setBaseDocument(document);
  return baseDocument;
}

export function ShareSheet({ isOpen, onClose, document, processes }) {
  const { t } = useTranslation();
  const baseDocument = useBaseDocument(document, isOpen);
  const { isSharedWithCompany, sharedWithUserIds } = document;
  const sharing = { isSharedWithCompany, sharedWithUserIds };
  const form = useForm({ values: sharing, resetOptions: { keepDirtyValues: true } });
  const { submitForm, discardRejectedSave, isSaving, errorMessage } = useFormSave(form);
  const requestClose = useGuardedClose({
    isOpen,
    hasInput: form.formState.isDirty,
    isSaving,
    onClose,
  });

  async function saveSharing() {
    const status = await submitForm(values => ({
      label: document.title,
      changes: [buildCommand('document', baseDocument, 'share', { payload: values })],
      errors: [],
    }));
    if (status !== null) onClose();
  }

  function resetForm() {
    discardRejectedSave();
    form.reset(sharing, { keepDirtyValues: false });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={requestClose}
      onClosed={resetForm}
      title={t('documents.share.title')}
      actions={
        <>
          <Button label={t('common.cancel')} variant="secondary" onPress={requestClose} />
          <Button label={t('common.save')} isBusy={isSaving} onPress={saveSharing} />
        </>
      }
    >
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <SwitchField
        control={form.control}
        name="isSharedWithCompany"
        label={t('documents.share.company')}
        hint={t('documents.share.companyHint')}
      />
      <AccessList control={form.control} document={document} processes={processes} />
    </Sheet>
  );
}
