import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

const STATUS_TONES = {
  draft: 'neutral',
  registered: 'neutral',
  in_workflow: 'info',
  approved: 'success',
  rejected: 'danger',
  archived: 'neutral',
};

export function DocumentStatusBadge({ document: { status, type } }) {
  const { t } = useTranslation();
  // A Polish status agrees in gender with the type's noun.
  const label = t(`documents.status.${status}`, { context: type });
  return <Badge label={label} tone={STATUS_TONES[status]} />;
}
