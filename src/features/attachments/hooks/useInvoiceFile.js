import { useCallback } from 'react';

import { useAsyncResult } from '../../../entities/attachments/useAsyncResult';
import { loadInvoice } from '../../../entities/invoices/loadInvoice';
import { usePlatform } from '../../../platform/PlatformContext';

/** The result of `loadInvoice`, or an empty object while the file is being read. */
export function useInvoiceFile({ uri, sizeBytes }) {
  const { files } = usePlatform();
  const load = useCallback(() => loadInvoice(files, { uri, sizeBytes }), [files, uri, sizeBytes]);
  return useAsyncResult(uri, load) ?? {};
}
