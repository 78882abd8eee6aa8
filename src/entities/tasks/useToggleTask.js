import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast/showToast';
import { usePlatform } from '../../platform/PlatformContext';
import { buildCommand } from '../../sync/changes';
import { useSave } from '../saves/useSave';

/** Returns a function that completes an open task or reopens a done one, and offers to undo that. */
export function useToggleTask() {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const save = useSave();

  function sendCommand(task, action) {
    return save({ label: task.title, changes: [buildCommand('task', task, action)] });
  }

  return async function toggleTask(task) {
    const [action, inverseAction] =
      task.status === 'open' ? ['complete', 'reopen'] : ['reopen', 'complete'];
    if (!(await sendCommand(task, action))) return;

    haptics.signalSuccess();
    showToast({
      message: t(`tasks.toast.${action}`),
      action: { label: t('tasks.toast.undo'), onPress: () => sendCommand(task, inverseAction) },
    });
  };
}
