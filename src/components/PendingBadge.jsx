import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

export function PendingBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.pending')} tone="warning" icon="cloud-upload-outline" />;
}
