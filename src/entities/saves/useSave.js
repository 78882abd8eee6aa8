import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProblem, toStorageProblem } from './describeFailure';
import { showToast } from '../../components/toast/showToast';
import { useSync } from '../../session/SessionContext';

/**
 * For a write without a form, such as a command. The returned function resolves with true once the
 * request is on disk, and does not wait for the server. A second call meanwhile is a double tap.
 *
 * @param {(message: string) => void} [onFailure] Gets the text of the error toast.
 * @returns {(request: import('../../sync/queueTypes').SaveRequest) => Promise<boolean>}
 */
export function useSave(onFailure) {
  const { t } = useTranslation();
  const sync = useSync();
  const isSavingRef = useRef(false);

  return useCallback(
    async request => {
      if (isSavingRef.current) return false;
      isSavingRef.current = true;
      try {
        await sync.enqueueSave(request);
        return true;
      } catch (error) {
        const message = describeProblem(t, toStorageProblem(error));
        showToast({ tone: 'danger', message });
        onFailure?.(message);
        return false;
      } finally {
        isSavingRef.current = false;
      }
    },
    [sync, t, onFailure],
  );
}
