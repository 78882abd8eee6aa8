import { useTranslation } from 'react-i18next';

import { useConfirmApprovalLoss } from './useConfirmApprovalLoss';
import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { useConfirmDuplicate } from '../../../entities/invoices/useConfirmDuplicate';
import { useCommand } from '../../../entities/saves/useCommand';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';
import { useSave } from '../../../entities/saves/useSave';
import { useTapThrottle } from '../../../entities/saves/useTapThrottle';
import { usePlatform } from '../../../platform/PlatformContext';
import { buildCommand } from '../../../sync/changes';
import { buildAddVersion } from '../buildAddVersion';

const UNAPPROVED_STATUSES = ['in_workflow', 'rejected'];

/** The writes to a document that need no form. */
export function useDocumentCommands(document) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { crypto } = usePlatform();
  const deleteRecord = useDeleteRecord('document');
  const confirmApprovalLoss = useConfirmApprovalLoss();
  const { confirmDuplicate } = useConfirmDuplicate();
  const save = useSave();
  const runCommand = useCommand('documents.command');
  const runPaymentCommand = useCommand('finance.command');
  const throttleTap = useTapThrottle();
  const label = document.title;

  const buildRequest = action => ({ label, changes: [buildCommand('document', document, action)] });

  // A payment's button gives way to another one, which a double tap would press.
  function changePayment(action) {
    throttleTap(() => runPaymentCommand(buildRequest(action)));
  }

  async function markPaid() {
    const isConfirmed =
      !UNAPPROVED_STATUSES.includes(document.status) ||
      (await confirm({
        title: t('documents.unapprovedPayment.title'),
        message: t(`documents.unapprovedPayment.${document.status}`),
        confirmLabel: t('documents.unapprovedPayment.confirm'),
      }));
    if (isConfirmed) changePayment('mark-paid');
  }

  async function registerDraft() {
    if (await confirmDuplicate(document)) await save(buildRequest('register'));
  }

  async function addFiles(uploads, attachmentId) {
    if (!(await confirmApprovalLoss(document))) return;
    const changes = uploads.map(file =>
      buildAddVersion(document, { id: crypto.generateId(), attachmentId, file }),
    );
    await save({ label, changes, uploads });
  }

  return {
    registerDraft,
    archiveDocument: () => runCommand(buildRequest('archive')),
    restoreDocument: () => runCommand(buildRequest('unarchive')),
    markPaid,
    markUnpaid: () => changePayment('mark-unpaid'),
    addFiles,
    deleteDraft: () => deleteRecord(document, 'documents.delete', label),
  };
}
