import { useCallback, useState } from 'react';

import { useAsyncResult } from '../../../entities/attachments/useAsyncResult';
import { useIsOnline } from '../../../entities/records/useIsOnline';
import { useSync } from '../../../session/SessionContext';

/** A file that was just picked has only its `uri`. Once it is saved, that `uri` may be stale. */
async function loadFile(sync, file, isOnline) {
  try {
    const localUri = (await sync.findLocalUri(file)) ?? file.uri;
    if (!localUri && !isOnline) return { status: 'offline' };
    return { status: 'ready', uri: localUri ?? (await sync.getLocalUri(file)) };
  } catch (error) {
    return { status: error.response?.status === 404 ? 'gone' : 'failed' };
  }
}

/**
 * Finds `file` on the device or downloads it, also when the connection returns.
 *
 * @returns {{ status: 'loading' | 'ready' | 'offline' | 'gone' | 'failed', uri?: string, retry: () => void }}
 */
export function useLocalFile(file) {
  const sync = useSync();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const load = useCallback(() => loadFile(sync, file, isOnline), [sync, file, isOnline]);
  const result = useAsyncResult(`${file.fileKey}/${retryCount}`, load);

  return { status: 'loading', ...result, retry: () => setRetryCount(retryCount + 1) };
}
