import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';

import { camera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

test.each([true, false])('reports the permission as granted=%s', async granted => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await camera.requestPermission()).toBe(granted);
});

test('passes the torch state and callbacks to the back camera', () => {
  const onReady = jest.fn();
  const onError = jest.fn();

  render(<camera.Viewfinder isTorchOn onReady={onReady} onError={onError} />);

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    facing: 'back',
    enableTorch: true,
    onCameraReady: onReady,
    onMountError: onError,
  });
});

test('returns a photo as a local JPEG file', async () => {
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.write('12345');
  const ref = createRef();
  render(<camera.Viewfinder ref={ref} />, {
    createNodeMock: () => ({ takePictureAsync: async () => ({ uri: photo.uri }) }),
  });

  expect(await ref.current.takePhoto()).toEqual({
    uri: photo.uri,
    fileName: expect.stringMatching(/^IMG_\d{8}_\d{6}\.jpg$/),
    mimeType: 'image/jpeg',
    sizeBytes: 5,
  });
});
