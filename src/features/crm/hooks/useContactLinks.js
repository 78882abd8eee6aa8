import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toast/showToast';
import { usePlatform } from '../../../platform/PlatformContext';

/** Encoding keeps a `?` or `&` in the address from adding fields to the message. */
function toMailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function useContactLinks() {
  const { t } = useTranslation();
  const { system } = usePlatform();

  function openUrl(url, failureMessage) {
    system.openUrl(url).catch(() => showToast({ tone: 'danger', message: failureMessage }));
  }

  return {
    callPhone: phone => openUrl(`tel:${phone}`, t('crm.link.callFailed')),
    writeEmail: email => openUrl(toMailUrl(email), t('crm.link.emailFailed')),
  };
}
