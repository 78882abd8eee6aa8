import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { encodeJpeg, toLocalFile } from './blobs';
import { drawReceipt, PHOTO_SIZE } from './drawReceipt';
import { createPhotoFileName } from '../../src/platform/createPhotoFileName';

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** The page's `?camera=denied` denies the permission. */
export const previewCamera = {
  requestPermission: async () => new URLSearchParams(location.search).get('camera') !== 'denied',
  Viewfinder,
};

function Viewfinder({ ref, isTorchOn, onReady }) {
  const canvasRef = useRef(null);
  const signalReady = useEffectEvent(onReady);

  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      toLocalFile(await encodeJpeg(canvasRef.current), createPhotoFileName(new Date())),
  }));

  useEffect(() => {
    drawReceipt(canvasRef.current, new Date());
    signalReady();
  }, []);

  return (
    <div style={{ position: 'relative', flex: 1 }}>
      <canvas
        ref={canvasRef}
        {...PHOTO_SIZE}
        style={{ ...CANVAS_STYLE, filter: `brightness(${isTorchOn ? 1.1 : 0.9})` }}
      />
    </div>
  );
}
