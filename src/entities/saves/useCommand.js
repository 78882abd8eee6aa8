import { useTranslation } from 'react-i18next';

import { useSave } from './useSave';
import { showToast } from '../../components/toast/showToast';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../records/useIsOnline';

const WARNING_ACTIONS = ['reject', 'cancel', 'return'];

/**
 * Returns a function that queues the requests of one command, each as a save of its own, and confirms
 * them with a haptic and the toast `<textPrefix>.<action>.done`. It resolves with whether all were queued.
 */
export function useCommand(textPrefix, onFailure) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const isOnline = useIsOnline();
  const save = useSave(onFailure);

  return async function runCommand(...requests) {
    for (const { label, changes } of requests) {
      if (!(await save({ label, changes }))) return false;
    }

    const [{ action }] = requests[0].changes;
    if (WARNING_ACTIONS.includes(action)) haptics.signalWarning();
    else haptics.signalSuccess();
    const result = t(`${textPrefix}.${action}.done`);
    showToast({ message: isOnline ? result : t('workflow.queued', { result }) });
    return true;
  };
}
