import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CompanyFormFields } from './CompanyFormFields';
import { prepareCompanySave, toCompanyValues } from './companySaves';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheet/Sheet';
import { useGuardedClose } from '../../components/sheet/useGuardedClose';
import { useFormSave } from '../saves/useFormSave';

/** Creates a company as a save of its own. `draft` is its `id` and initial fields. */
export function NewCompanySheet({ isOpen, onClose, draft, onCreated }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toCompanyValues(draft) });
  const companySave = useFormSave(form);
  const cancelCreation = useGuardedClose({
    isOpen,
    hasInput: form.formState.isDirty,
    isSaving: companySave.isSaving,
    onClose: discardInput,
  });

  useEffect(() => form.reset(toCompanyValues(draft)), [form, draft]);

  function discardInput() {
    companySave.discardRejectedSave();
    onClose();
  }

  async function createCompany() {
    const status = await companySave.submitForm(values =>
      prepareCompanySave(values, { id: draft.id }),
    );
    if (status === null) return;
    onCreated(draft.id);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={cancelCreation}
      title={t('companies.new')}
      actions={
        <>
          <Button label={t('common.cancel')} variant="secondary" onPress={cancelCreation} />
          <Button
            label={t('companies.save')}
            isBusy={companySave.isSaving}
            onPress={createCompany}
          />
        </>
      }
    >
      {companySave.errorMessage && <Notice tone="danger" message={companySave.errorMessage} />}
      <CompanyFormFields form={form} companyId={draft.id} />
    </Sheet>
  );
}
