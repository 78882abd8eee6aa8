import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isImage } from './fileTypes';
import { useSync } from '../../session/SessionContext';

/** The URI of an image that is on the device. It looks again on focus, as the viewer downloads files. */
export function useThumbnailUri(file) {
  const sync = useSync();
  const { fileKey, fileName } = file;
  const canSearch = useIsFocused() && isImage(file);
  const [storedCopy, setStoredCopy] = useState(null);

  useEffect(() => {
    if (!canSearch) return undefined;
    let isCurrent = true;
    sync
      .findLocalUri({ fileKey, fileName })
      .catch(() => null)
      .then(uri => isCurrent && uri && setStoredCopy({ fileKey, uri }));
    return () => {
      isCurrent = false;
    };
  }, [sync, fileKey, fileName, canSearch]);

  if (!isImage(file)) return undefined;
  // The picker's `uri` is stale in a form that reopens from a failed change.
  return storedCopy?.fileKey === fileKey ? storedCopy.uri : file.uri;
}
