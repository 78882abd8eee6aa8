import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast/showToast';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../records/useIsOnline';
import { useSave } from '../saves/useSave';

const WARNING_ACTIONS = ['reject', 'cancel'];

/**
 * Returns a function that queues a request from `processSaves` and confirms it with a haptic and a
 * toast. It resolves with whether the request was queued.
 */
export function useProcessCommand() {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const isOnline = useIsOnline();
  const save = useSave();

  return async function runCommand({ label, changes }) {
    if (!(await save({ label, changes }))) return false;

    const [{ action }] = changes;
    if (WARNING_ACTIONS.includes(action)) haptics.signalWarning();
    else haptics.signalSuccess();
    const result = t(`workflow.${action}.done`);
    showToast({ message: isOnline ? result : t('workflow.queued', { result }) });
    return true;
  };
}
