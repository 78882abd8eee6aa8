import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createPhotoFileName } from '../../src/platform/createPhotoFileName';

const EMPTY_JPEG_BYTES = [0xff, 0xd8, 0xff, 0xe0, 0x00, 0x02, 0xff, 0xd9];

export function createFakeCamera({ files, clock }) {
  let isPermissionGranted = true;

  async function takePhoto() {
    return files.createCacheFile({
      fileName: createPhotoFileName(clock.now()),
      mimeType: 'image/jpeg',
      bytes: EMPTY_JPEG_BYTES,
    });
  }

  /** Ready on mount. `fireEvent(viewfinder, 'error')` fails it. */
  function Viewfinder({ ref, onReady, ...props }) {
    const signalReady = useEffectEvent(onReady);
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      signalReady();
    }, []);
    return <View testID="viewfinder" {...props} />;
  }

  return {
    requestPermission: async () => isPermissionGranted,
    Viewfinder,
    setPermission(isGranted) {
      isPermissionGranted = isGranted;
    },
  };
}
