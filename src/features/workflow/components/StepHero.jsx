import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../../components/HeroCard';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

export function StepHero({ process, step }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const getName = userId => getUserName(userId, { isSelfYou: true });
  const columns = [
    { label: t('workflow.detail.from'), value: getName(process.requesterId) },
    { label: t('workflow.detail.assignee'), value: getName(step.assigneeId) },
    {
      label: t('workflow.detail.due'),
      value: formatRelativeDateTime(step.dueAt, { isSentenceStart: true }),
    },
  ];

  return (
    <HeroCard overline={t(`workflow.kind.${step.kind}`)} title={step.name} columns={columns} />
  );
}
