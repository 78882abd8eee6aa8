import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/sheet/ConfirmProvider';
import { useSessionManager } from '../../session/SessionContext';

/** Returns a function that offers a new sign-in over the open screen, and resolves with whether it succeeded. */
export function useSessionRenewal() {
  const { t, i18n } = useTranslation();
  const confirm = useConfirm();
  const { renewSession } = useSessionManager();

  return async function offerRenewal() {
    const isConfirmed = await confirm({
      title: t('auth.renewal.title'),
      message: t('auth.renewal.message'),
      confirmLabel: t('auth.signIn'),
    });
    if (!isConfirmed) return false;

    const [{ status }] = await Promise.allSettled([renewSession({ language: i18n.language })]);
    return status === 'fulfilled';
  };
}
