import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/states/EmptyState';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { hasActiveFilters } from '../documentFilters';

/** Says why the list is empty. `search` is the result of `useDocumentSearch`. */
export function DocumentsPlaceholder({ search, hasDocuments, onAdd }) {
  const { t } = useTranslation();
  const { list, filters, isSearching, resetSearch } = search;
  const isNarrowed = isSearching || hasActiveFilters({ ...filters, isAwaitingMe: false });

  function getEmptyState() {
    if (filters.isAwaitingMe) {
      return {
        icon: 'checkmark',
        tone: 'success',
        title: t('documents.list.noneAwaiting.title'),
        message: t('documents.list.noneAwaiting.message'),
        action: { label: t('common.noMatch.action'), onPress: () => resetSearch() },
      };
    }
    if (hasDocuments) {
      return {
        icon: 'archive-outline',
        title: t('documents.list.allArchived.title'),
        message: t('documents.list.allArchived.message'),
        action: {
          label: t('documents.list.allArchived.action'),
          onPress: () => resetSearch({ statuses: ['archived'] }),
        },
      };
    }
    return {
      title: t('documents.list.empty.title'),
      message: t('documents.list.empty.message'),
      action: { label: t('common.add'), icon: 'add', onPress: onAdd },
    };
  }

  return (
    <ListPlaceholder list={list} onClearFilters={isNarrowed ? () => resetSearch() : undefined}>
      <EmptyState {...getEmptyState()} />
    </ListPlaceholder>
  );
}
