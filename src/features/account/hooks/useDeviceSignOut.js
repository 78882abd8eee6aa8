import { useTranslation } from 'react-i18next';

import { SESSIONS_PATH } from '../../../api/resourcePaths';
import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { showToast } from '../../../components/toast/showToast';
import { useOnlineRequest } from '../../../entities/saves/useOnlineRequest';

export function useDeviceSignOut(onSignedOut) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { sendRequest, isSending, errorMessage } = useOnlineRequest();

  async function signOut(path, title) {
    const isConfirmed = await confirm({
      title,
      message: t('account.devices.confirmMessage'),
      confirmLabel: t('account.devices.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await sendRequest(api => api.delete(path)))) return;
    showToast({ message: t('account.devices.signedOut') });
    onSignedOut();
  }

  return {
    signOutDevice: (id, name) =>
      signOut(`${SESSIONS_PATH}/${id}`, t('account.devices.confirmOne', { name })),
    signOutOthers: () => signOut(SESSIONS_PATH, t('account.devices.confirmOthers')),
    isSending,
    errorMessage,
  };
}
