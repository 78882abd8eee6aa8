import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

/** A queued booking can still lose its slot, which "Pending" would not say. */
export function AwaitingBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="cloud-upload-outline" label={t('resources.awaiting')} />;
}
