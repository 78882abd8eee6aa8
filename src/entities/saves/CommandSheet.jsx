import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showFieldErrors } from './fieldErrors';
import { useCommand } from './useCommand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheet/Sheet';
import { useGuardedClose } from '../../components/sheet/useGuardedClose';

/**
 * The form of a command, whose texts are under `<textPrefix>.<action>`. `children` are the fields of `form`.
 *
 * @param {{ action: string, prepareSave: (values: object) => object }} props
 */
export function CommandSheet({
  textPrefix,
  action,
  form,
  prepareSave,
  isDestructive = false,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState(null);
  const runCommand = useCommand(textPrefix, setErrorMessage);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const requestClose = useGuardedClose({
    isOpen: sheetProps.isOpen,
    hasInput: isDirty,
    isSaving: isSubmitting,
    onClose,
  });

  async function submitCommand(values) {
    const request = prepareSave(values);
    if (request.errors.length > 0) showFieldErrors(form, request.errors);
    else if (await runCommand(request)) onClose();
  }

  const actions = (
    <>
      <Button
        label={t([`${textPrefix}.${action}.dismiss`, 'common.cancel'])}
        variant="secondary"
        onPress={requestClose}
      />
      <Button
        label={t(`${textPrefix}.${action}.action`)}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isSubmitting}
        isDisabled={!sheetProps.isOpen}
        onPress={form.handleSubmit(submitCommand)}
      />
    </>
  );

  return (
    <Sheet {...sheetProps} onClose={requestClose} actions={actions}>
      {children}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Sheet>
  );
}
