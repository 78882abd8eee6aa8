import { isOpenStage } from '@parafa/domain/opportunities';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';

/** The returned function asks before a move to won or lost, and resolves with true for any other. */
export function useConfirmStage() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async function confirmStage(previousStage, stage) {
    if (stage === previousStage || isOpenStage(stage)) return true;
    return confirm({
      title: t(`crm.closing.${stage}.title`),
      message: t('crm.closing.message'),
      confirmLabel: t(`crm.closing.${stage}.action`),
      isDestructive: stage === 'lost',
    });
  };
}
