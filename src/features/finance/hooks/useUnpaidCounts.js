import { useSelector } from 'react-redux';

import { useIsOnline } from '../../../entities/records/useIsOnline';
import { useServerPages } from '../../../entities/records/useServerPages';
import { selectConfirmedTable } from '../../../sync/overlay';

/**
 * The server's counts, because the cache holds a limited number of invoices.
 *
 * @returns {import('../../../api/schema').UnpaidInvoiceCounts | undefined} Undefined unless they are current.
 */
export function useUnpaidCounts(today) {
  const isOnline = useIsOnline();
  // Any confirmed change of a document can change the counts.
  const revision = useSelector(state => selectConfirmedTable(state, 'document'));
  const { pages, hasFailed } = useServerPages('/invoices/unpaid-counts', {
    params: { today },
    revision,
  });
  return isOnline && !hasFailed ? pages[0] : undefined;
}
