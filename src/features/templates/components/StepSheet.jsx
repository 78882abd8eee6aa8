import { validateTemplateStep } from '@parafa/domain/templates';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepFields } from './StepFields';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { Sheet } from '../../../components/sheet/Sheet';
import { useGuardedClose } from '../../../components/sheet/useGuardedClose';
import { showFieldErrors } from '../../../entities/saves/fieldErrors';
import { useFormatters } from '../../../i18n/useFormatters';
import { toStep, toStepValues } from '../stepValues';

/** The form always has a role unless it names a user, so only that field can lack the assignee. */
function toFormError(error) {
  return error.field === 'assigneeRole' ? { field: 'assigneeUserId', code: 'required' } : error;
}

/** Edits one step. The change stays in the template's form until that is saved. */
export function StepSheet({ step, index, stepCount, isNew, onSave, onRemove, ...sheetProps }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const formatters = useFormatters();
  const form = useForm({ defaultValues: toStepValues(step, index, formatters) });
  const cancelEditing = useGuardedClose({
    isOpen: sheetProps.isOpen,
    hasInput: form.formState.isDirty,
    onClose: sheetProps.onClose,
  });

  function saveStep(values) {
    const editedStep = toStep(values);
    const errors = validateTemplateStep(editedStep, values.index).map(toFormError);
    if (errors.length > 0) {
      showFieldErrors(form, errors);
      return;
    }
    onSave(editedStep, values.index);
    sheetProps.onClose();
  }

  async function removeStep() {
    const isConfirmed = await confirm({
      title: t('templates.step.removeTitle'),
      message: t('templates.step.removeMessage', { name: step.name }),
      confirmLabel: t('templates.step.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onRemove();
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={cancelEditing}
      title={isNew ? t('templates.step.newTitle') : t('templates.step.editTitle')}
      actions={
        <>
          {isNew ? (
            <Button label={t('common.cancel')} variant="secondary" onPress={cancelEditing} />
          ) : (
            <Button
              label={t('templates.step.remove')}
              variant="dangerOutline"
              onPress={removeStep}
            />
          )}
          <Button label={t('common.done')} onPress={() => form.handleSubmit(saveStep)()} />
        </>
      }
    >
      <StepFields control={form.control} stepCount={stepCount} />
    </Sheet>
  );
}
