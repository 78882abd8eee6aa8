import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AssigneePreview } from './AssigneePreview';
import { prepareStart } from './processSaves';
import { TemplateField } from './TemplateField';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheet/Sheet';
import { useGuardedClose } from '../../components/sheet/useGuardedClose';
import { showToast } from '../../components/toast/showToast';
import { usePlatform } from '../../platform/PlatformContext';
import { useConfirmDuplicate } from '../invoices/useConfirmDuplicate';
import { useOrganisation } from '../organisations/useOrganisation';
import { useFormSave } from '../saves/useFormSave';
import { getDefaultTemplateId } from '../templates/getDefaultTemplateId';
import { useApplicableTemplates } from '../templates/useApplicableTemplates';

/** `requesterId` is for a process that the user starts on someone else's request. */
export function StartProcessSheet({ isOpen, onClose, targetType, target, requesterId }) {
  const { t } = useTranslation();
  const { crypto } = usePlatform();
  const { currency: baseCurrency } = useOrganisation();
  const templates = useApplicableTemplates(targetType, target.type);
  const form = useForm({ values: { templateId: getDefaultTemplateId(templates) } });
  const formSave = useFormSave(form);
  const { confirmDuplicate, isChecking } = useConfirmDuplicate();
  const isSaving = isChecking || formSave.isSaving;
  const requestClose = useGuardedClose({ hasInput: false, isSaving, onClose });
  const templateId = useWatch({ control: form.control, name: 'templateId' });
  const template = templates.find(({ id }) => id === templateId);

  async function startProcess() {
    // Starting a workflow registers a draft document.
    if (template && targetType === 'document' && !(await confirmDuplicate(target))) return;
    const status = await formSave.submitForm(() =>
      prepareStart({ id: crypto.generateId(), template, targetType, target, baseCurrency }),
    );
    if (status === null) return;
    onClose();
    if (status !== 'overwritten') showToast({ message: t(`workflow.start.${status}`) });
  }

  function resetForm() {
    formSave.discardRejectedSave();
    form.reset();
  }

  const actions = (
    <>
      <Button label={t('common.cancel')} variant="secondary" onPress={requestClose} />
      <Button
        label={t('workflow.start.action')}
        isBusy={isSaving}
        isDisabled={!isOpen || templates.length === 0}
        onPress={startProcess}
      />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={requestClose}
      onClosed={resetForm}
      title={t('workflow.start.sheetTitle')}
      description={target.title}
      actions={actions}
    >
      {formSave.errorMessage && <Notice tone="danger" message={formSave.errorMessage} />}
      <TemplateField
        control={form.control}
        name="templateId"
        label={t('workflow.start.template')}
        targetType={targetType}
        documentType={target.type}
        isRequired
      />
      {template && (
        <AssigneePreview
          template={template}
          targetType={targetType}
          target={target}
          requesterId={requesterId}
        />
      )}
    </Sheet>
  );
}
