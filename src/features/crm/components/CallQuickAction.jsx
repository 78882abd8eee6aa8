import { useTranslation } from 'react-i18next';

import { QuickAction } from '../../../components/QuickAction';
import { useContactLinks } from '../hooks/useContactLinks';

export function CallQuickAction({ phone }) {
  const { t } = useTranslation();
  const { callPhone } = useContactLinks();
  return (
    <QuickAction label={t('crm.link.call')} icon="call-outline" onPress={() => callPhone(phone)} />
  );
}
