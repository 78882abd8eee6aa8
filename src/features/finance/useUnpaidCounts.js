import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useIsOnline } from '../../entities/records/useIsOnline';
import { useToday } from '../../entities/records/useToday';
import { useSession } from '../../session/SessionContext';
import { selectConfirmedTable } from '../../sync/overlay';

/**
 * The server's counts, because the cache holds a limited number of invoices. Null while there are none.
 *
 * @returns {import('../../api/schema').UnpaidInvoiceCounts | null}
 */
export function useUnpaidCounts() {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const today = useToday();
  // Any confirmed change of a document can change the counts.
  const documents = useSelector(state => selectConfirmedTable(state, 'document'));
  const [counts, setCounts] = useState(null);

  useEffect(() => {
    if (!isOnline) return undefined;
    let isCurrent = true;
    api.get('/invoices/unpaid-counts', { params: { today } }).then(
      ({ data }) => isCurrent && setCounts(data),
      () => isCurrent && setCounts(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, isOnline, today, documents]);

  return isOnline ? counts : null;
}
