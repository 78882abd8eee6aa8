import { useEffect, useState } from 'react';

import { loadInvoice } from '../../../entities/invoices/loadInvoice';
import { usePlatform } from '../../../platform/PlatformContext';

/** The result of `loadInvoice`, or an empty object while the file is being read. */
export function useInvoiceFile({ uri, sizeBytes }) {
  const { files } = usePlatform();
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    loadInvoice(files, { uri, sizeBytes }).then(
      loaded => isCurrent && setResult({ ...loaded, uri }),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, uri, sizeBytes]);

  return result?.uri === uri ? result : {};
}
