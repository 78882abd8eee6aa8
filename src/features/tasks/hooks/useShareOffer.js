import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { showToast } from '../../../components/toast/showToast';
import { useSave } from '../../../entities/saves/useSave';
import { useUserNames } from '../../../entities/users/useUserNames';
import { buildCommand } from '../../../sync/changes';
import { selectRecord } from '../../../sync/overlay';
import { selectAccessProblem } from '../documentAccess';

/** Returns a function that offers to share a task's document, if its assignee lacks access and the user may. */
export function useShareOffer() {
  const { t } = useTranslation();
  const store = useStore();
  const confirm = useConfirm();
  const save = useSave();
  const getUserName = useUserNames();

  return async function offerSharing(task) {
    if (selectAccessProblem(store.getState(), task) !== 'unshared') return;

    const document = selectRecord(store.getState(), 'document', task.relatedId);
    const isConfirmed = await confirm({
      title: t('tasks.share.title'),
      message: t('tasks.share.message', {
        name: getUserName(task.assigneeId),
        title: document.title,
      }),
      confirmLabel: t('tasks.share.confirm'),
      cancelLabel: t('tasks.share.decline'),
    });
    if (!isConfirmed) return;

    const payload = {
      isSharedWithCompany: document.isSharedWithCompany,
      sharedWithUserIds: [...document.sharedWithUserIds, task.assigneeId],
    };
    const changes = [buildCommand('document', document, 'share', { payload })];
    if (await save({ label: document.title, changes }))
      {showToast({ message: t('tasks.toast.shared') });}
  };
}
