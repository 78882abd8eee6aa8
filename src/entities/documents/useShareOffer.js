import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '../../components/sheet/ConfirmProvider';
import { showToast } from '../../components/toast/showToast';
import { buildCommand } from '../../sync/changes';
import { selectRecord } from '../../sync/overlay';
import { selectAccessProblem } from '../access/selectAccessProblem';
import { useSave } from '../saves/useSave';
import { useUserNames } from '../users/useUserNames';

/**
 * Returns `offerSharing(documentId, userIds)`. It asks whether to share the document with those of
 * the users who lack access, if the signed-in user may. Any other record's id does nothing.
 */
export function useShareOffer() {
  const { t } = useTranslation();
  const store = useStore();
  const confirm = useConfirm();
  const save = useSave();
  const getUserName = useUserNames();

  return async function offerSharing(documentId, userIds) {
    const newUserIds = userIds.filter(
      id => selectAccessProblem(store.getState(), 'document', documentId, id) === 'unshared',
    );
    if (newUserIds.length === 0) return;

    const document = selectRecord(store.getState(), 'document', documentId);
    const isConfirmed = await confirm({
      title: t('documents.shareOffer.title'),
      message: t('documents.shareOffer.message', {
        count: newUserIds.length,
        name: newUserIds.map(id => getUserName(id)).join(', '),
        title: document.title,
      }),
      confirmLabel: t('documents.shareOffer.confirm'),
      cancelLabel: t('documents.shareOffer.decline'),
    });
    if (!isConfirmed) return;

    const payload = {
      isSharedWithCompany: document.isSharedWithCompany,
      sharedWithUserIds: [...document.sharedWithUserIds, ...newUserIds],
    };
    const changes = [buildCommand('document', document, 'share', { payload })];
    if (await save({ label: document.title, changes })) {
      showToast({ message: t('documents.shareOffer.done') });
    }
  };
}
