import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { images } from './images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///photo.heic', fileName: 'Paragon.HEIC', mimeType: 'image/heic' };

function mockManipulator(size) {
  const output = new File(Paths.cache, 'output.jpg');
  output.write('12345');
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: output.uri })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image, outputUri: output.uri };
}

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('resizes %j to %j', async (size, expectedSize) => {
  const { context } = mockManipulator(size);

  await images.downscale(PHOTO);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('saves a JPEG at quality 0.7', async () => {
  const { image } = mockManipulator({ width: 4000, height: 3000 });

  await images.downscale(PHOTO);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('returns the saved file under the original name with a JPEG extension', async () => {
  const { outputUri } = mockManipulator({ width: 4000, height: 3000 });

  const file = await images.downscale(PHOTO);

  expect(file).toEqual({
    uri: outputUri,
    fileName: 'Paragon.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 5,
  });
});

test('releases native memory when saving fails', async () => {
  const { context, image } = mockManipulator({ width: 4000, height: 3000 });
  image.saveAsync.mockRejectedValue(new Error('no space left on device'));

  await expect(images.downscale(PHOTO)).rejects.toThrow('no space');

  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});
