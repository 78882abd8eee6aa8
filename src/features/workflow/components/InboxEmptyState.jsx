import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/states/EmptyState';

const APPEARANCES = {
  mine: { icon: 'checkmark', tone: 'success' },
  approvals: { icon: 'checkmark', tone: 'success' },
  started: { icon: 'git-branch-outline', tone: 'accent' },
  company: { icon: 'business-outline', tone: 'info' },
  team: { icon: 'people-outline', tone: 'info' },
};

export function InboxEmptyState({ viewName, onStart }) {
  const { t } = useTranslation();
  const startAction = { label: t('workflow.start.title'), icon: 'play-outline', onPress: onStart };
  return (
    <EmptyState
      {...APPEARANCES[viewName]}
      title={t(`workflow.inbox.empty.${viewName}.title`)}
      message={t(`workflow.inbox.empty.${viewName}.message`)}
      action={viewName === 'started' ? startAction : undefined}
    />
  );
}
