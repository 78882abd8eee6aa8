import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { showToast } from '../../../components/toast/showToast';

/** Returns a function that asks the question under `settings.<questionKey>`, then calls `removeSave`. */
export function useConfirmedRemoval(questionKey, removeSave) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async ({ id, label }) => {
    const isConfirmed = await confirm({
      title: t(`settings.${questionKey}.title`),
      message: t(`settings.${questionKey}.message`, { label }),
      confirmLabel: t(`settings.${questionKey}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeSave(id).catch(() =>
      showToast({ tone: 'danger', message: t('errors.problem.storage_failed') }),
    );
  };
}
