import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CommentField } from './CommentField';
import { prepareCommentSave } from './commentSaves';
import { MentionNotices } from './MentionNotices';
import { listMentionedUserIds } from './mentions';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheet/Sheet';
import { useGuardedClose } from '../../components/sheet/useGuardedClose';
import { usePlatform } from '../../platform/PlatformContext';
import { selectShareableDocumentId } from '../access/selectAccessProblem';
import { useShareOffer } from '../documents/useShareOffer';
import { useFormSave } from '../saves/useFormSave';
import { useUserNames } from '../users/useUserNames';

function toFormValues(comment) {
  return { body: comment?.body ?? '', mentionedUserIds: comment?.mentionedUserIds ?? [] };
}

/** Edits `comment`, or without one adds a comment to `target`: `{ targetType, targetId, label }`. */
export function CommentSheet({ isOpen, onClose, target, comment }) {
  const { t } = useTranslation();
  const { crypto } = usePlatform();
  const getUserName = useUserNames();
  const offerSharing = useShareOffer();
  const documentId = useSelector(state =>
    selectShareableDocumentId(state, target.targetType, target.targetId),
  );
  const form = useForm({ defaultValues: toFormValues() });
  const { submitForm, discardRejectedSave, isSaving, errorMessage } = useFormSave(form);
  const handleClose = useGuardedClose({
    isOpen,
    hasInput: form.formState.isDirty,
    isSaving,
    onClose: discardInput,
  });

  useEffect(() => {
    if (isOpen) form.reset(toFormValues(comment));
  }, [form, isOpen, comment]);

  function discardInput() {
    discardRejectedSave();
    onClose();
  }

  async function handleSave() {
    const id = crypto.generateId();
    const mentionedUserIds = listMentionedUserIds(form.getValues(), getUserName);
    const status = await submitForm(({ body }) =>
      prepareCommentSave({ body, mentionedUserIds }, { ...target, id, comment }),
    );
    if (!status) return;
    onClose();
    await offerSharing(documentId, mentionedUserIds);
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
      <CommentField form={form} />
      <MentionNotices control={form.control} target={target} />
    </Sheet>
  );
}
