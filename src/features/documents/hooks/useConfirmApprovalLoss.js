import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';

/** The returned function resolves with true when a change to the document may go ahead. */
export function useConfirmApprovalLoss() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async document =>
    document?.status !== 'approved' ||
    confirm({
      title: t('documents.approvedChange.title'),
      message: t('documents.approvedChange.message'),
      confirmLabel: t('documents.approvedChange.confirm'),
    });
}
