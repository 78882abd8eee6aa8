import { useEffect, useState } from 'react';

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
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    loadFile(sync, file, isOnline).then(
      loaded => isCurrent && setResult({ ...loaded, fileKey: file.fileKey, attempt }),
    );
    return () => {
      isCurrent = false;
    };
  }, [sync, file, isOnline, attempt]);

  const isLoaded = result?.fileKey === file.fileKey && result.attempt === attempt;
  return {
    status: isLoaded ? result.status : 'loading',
    uri: isLoaded ? result.uri : undefined,
    retry: () => setAttempt(attempt + 1),
  };
}
