import { useTranslation } from 'react-i18next';

import { useConfirmApprovalLoss } from './useConfirmApprovalLoss';
import { showToast } from '../../../components/toast/showToast';
import { useConfirmDuplicate } from '../../../entities/invoices/useConfirmDuplicate';
import { useCommand } from '../../../entities/saves/useCommand';
import { useConfirmedDeletion } from '../../../entities/saves/useConfirmedDeletion';
import { useSave } from '../../../entities/saves/useSave';
import { useTapThrottle } from '../../../entities/saves/useTapThrottle';
import { usePlatform } from '../../../platform/PlatformContext';
import { buildCommand, buildDelete } from '../../../sync/changes';
import { buildAddVersion } from '../buildAddVersion';

/** The writes to a document that need no form. */
export function useDocumentCommands(document) {
  const { t } = useTranslation();
  const { crypto } = usePlatform();
  const deleteAfterConfirmation = useConfirmedDeletion();
  const confirmApprovalLoss = useConfirmApprovalLoss();
  const { confirmDuplicate } = useConfirmDuplicate();
  const save = useSave();
  const runPaymentCommand = useCommand('finance.command');
  const throttleTap = useTapThrottle();
  const label = document.title;

  async function sendCommand(action, successMessage) {
    const isSaved = await save({ label, changes: [buildCommand('document', document, action)] });
    if (isSaved && successMessage) showToast({ message: successMessage });
  }

  function changePayment(action) {
    throttleTap(() =>
      runPaymentCommand({ label, changes: [buildCommand('document', document, action)] }),
    );
  }

  async function registerDraft() {
    if (await confirmDuplicate(document)) await sendCommand('register');
  }

  async function addFiles(uploads, attachmentId) {
    if (!(await confirmApprovalLoss(document))) return;
    const changes = uploads.map(file =>
      buildAddVersion(document, { id: crypto.generateId(), attachmentId, file }),
    );
    await save({ label, changes, uploads });
  }

  async function deleteDraft() {
    const isDeleted = await deleteAfterConfirmation(
      {
        title: t('documents.delete.title'),
        message: t('documents.delete.message', { title: document.title }),
      },
      { label, changes: [buildDelete('document', document)] },
    );
    if (isDeleted) showToast({ message: t('documents.toast.deleted') });
  }

  return {
    registerDraft,
    archiveDocument: () => sendCommand('archive', t('documents.toast.archived')),
    restoreDocument: () => sendCommand('unarchive', t('documents.toast.restored')),
    markPaid: () => changePayment('mark-paid'),
    markUnpaid: () => changePayment('mark-unpaid'),
    addFiles,
    deleteDraft,
  };
}
