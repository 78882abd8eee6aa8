import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { toLocalFile } from './toLocalFile';
import { createPhotoFileName } from '../createPhotoFileName';

export const camera = { requestPermission, Viewfinder };

async function requestPermission() {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}

function Viewfinder({ ref, isTorchOn, onReady, onError }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await cameraRef.current.takePictureAsync();
      return toLocalFile({
        uri,
        fileName: createPhotoFileName(new Date()),
        mimeType: 'image/jpeg',
      });
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={{ flex: 1 }}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
