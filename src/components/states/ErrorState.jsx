import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function ErrorState({ title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert"
      tone="danger"
      title={title ?? t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
