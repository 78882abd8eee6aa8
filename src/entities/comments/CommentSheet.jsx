import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { prepareCommentSave } from './commentSaves';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheet/Sheet';
import { useGuardedClose } from '../../components/sheet/useGuardedClose';
import { usePlatform } from '../../platform/PlatformContext';
import { useFormSave } from '../saves/useFormSave';

/** Edits `comment`, or without one adds a comment to `target`: `{ targetType, targetId, label }`. */
export function CommentSheet({ isOpen, onClose, target, comment }) {
  const { t } = useTranslation();
  const { crypto } = usePlatform();
  const form = useForm({ defaultValues: { body: '' } });
  const { submit, discardRejectedSave, isSaving, errorMessage } = useFormSave(form);
  const handleClose = useGuardedClose({
    hasInput: form.formState.isDirty,
    isSaving,
    onClose: discardInput,
  });

  useEffect(() => {
    if (isOpen) form.reset({ body: comment?.body ?? '' });
  }, [form, isOpen, comment]);

  function discardInput() {
    discardRejectedSave();
    onClose();
  }

  async function handleSave() {
    const id = crypto.generateId();
    if (await submit(values => prepareCommentSave(values, { ...target, id, comment }))) onClose();
  }

  const actions = (
    <>
      <Button label={t('common.cancel')} variant="secondary" onPress={handleClose} />
      <Button
        label={t(comment ? 'common.save' : 'comments.send')}
        isBusy={isSaving}
        onPress={handleSave}
      />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      title={t(comment ? 'comments.edit' : 'comments.new')}
      description={t('comments.audience', { label: target.label })}
      actions={actions}
    >
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <TextField
        control={form.control}
        name="body"
        label={t('comments.body')}
        placeholder={t('comments.placeholder')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
