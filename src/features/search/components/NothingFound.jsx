import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/states/EmptyState';

export function NothingFound() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="info"
      title={t('search.noMatch.title')}
      message={t('search.noMatch.message')}
    />
  );
}
