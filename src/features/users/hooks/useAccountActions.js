import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toast/showToast';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { useOnlineRequest } from '../../../entities/saves/useOnlineRequest';
import { usePlatform } from '../../../platform/PlatformContext';

/** The actions on an account that need no form. */
export function useAccountActions(user) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const organisation = useOrganisation();
  const { sendRequest, isSending, errorMessage } = useOnlineRequest();

  async function shareLink() {
    const response = await sendRequest(api => api.post(`/users/${user.id}/activation-link`));
    if (!response) return;

    const textKey = user.isActivated ? 'users.link.resetText' : 'users.link.activationText';
    const text = `${t(textKey, { company: organisation.name })} ${response.data.url}`;
    await sharing
      .shareText(text)
      .catch(() => showToast({ tone: 'danger', message: t('users.link.shareFailed') }));
  }

  async function reactivateUser() {
    const response = await sendRequest(api => api.post(`/users/${user.id}/reactivate`, {}));
    if (response) showToast({ message: t('users.reactivate.done') });
  }

  return { shareLink, reactivateUser, isSending, errorMessage };
}
