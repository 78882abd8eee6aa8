import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoMatchState({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="info"
      title={t('common.noMatch.title')}
      message={t('common.noMatch.message')}
      action={
        onClear && { label: t('common.noMatch.action'), variant: 'secondary', onPress: onClear }
      }
    />
  );
}
