import { ErrorState } from '../../components/states/ErrorState';
import { ListSkeleton } from '../../components/states/ListSkeleton';
import { NoMatchState } from '../../components/states/NoMatchState';

/**
 * What stands in for a list from `useRecordList` that has no records. `children` is its empty state.
 *
 * @param {{ onClearFilters?: () => void }} props Pass `onClearFilters` only while a search or filter is on.
 */
export function ListPlaceholder({ list, onClearFilters, children }) {
  if (list.status === 'loading') return <ListSkeleton />;
  if (list.status === 'unavailable') return <ErrorState onRetry={list.refresh} />;
  return onClearFilters ? <NoMatchState onClear={onClearFilters} /> : children;
}
