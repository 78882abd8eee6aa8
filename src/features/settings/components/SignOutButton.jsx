import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { useSessionManager } from '../../../session/SessionContext';
import { selectPendingSaves } from '../../../sync/queueSelectors';

export function SignOutButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const sessionManager = useSessionManager();
  const count = useSelector(selectPendingSaves).length;

  async function signOut() {
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message:
        count > 0 ? t('settings.signOut.pendingMessage', { count }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.signOut();
  }

  return <Button label={t('settings.signOut.action')} variant="dangerOutline" onPress={signOut} />;
}
