import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

export function PaidBadge({ document }) {
  const { t } = useTranslation();
  return (
    Boolean(document.paidAt) && <Badge label={t('finance.paid')} tone="success" icon="checkmark" />
  );
}
