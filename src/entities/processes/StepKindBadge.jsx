import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

const KIND_TONES = { task: 'info', approval: 'accent' };

export function StepKindBadge({ kind }) {
  const { t } = useTranslation();
  return <Badge label={t(`workflow.kind.${kind}`)} tone={KIND_TONES[kind]} />;
}
