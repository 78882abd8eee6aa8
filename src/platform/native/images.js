import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { toLocalFile } from './toLocalFile';
import { getDownscaledSize, JPEG_QUALITY, toJpegFileName } from '../imageRules';

export const images = { downscale };

async function downscale(image) {
  const context = ImageManipulator.manipulate(image.uri);
  const nativeObjects = [context];
  try {
    // Loading applies the EXIF orientation, so this size is the upright one.
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context.resize(getDownscaledSize(original)).renderAsync();
    nativeObjects.push(resized);

    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return toLocalFile({ uri, fileName: toJpegFileName(image.fileName), mimeType: 'image/jpeg' });
  } finally {
    // A decoded photo holds tens of MB of native memory until it is released.
    nativeObjects.forEach(nativeObject => nativeObject.release());
  }
}
