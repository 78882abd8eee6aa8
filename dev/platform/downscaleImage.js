import { encodeJpeg, readBlob, toLocalFile } from './blobs';
import { getDownscaledSize, JPEG_QUALITY, toJpegFileName } from '../../src/platform/imageRules';

export async function downscaleImage(image) {
  const bitmap = await createImageBitmap(await readBlob(image.uri));
  const canvas = Object.assign(document.createElement('canvas'), getDownscaledSize(bitmap));
  const context = canvas.getContext('2d');
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return toLocalFile(await encodeJpeg(canvas, JPEG_QUALITY), toJpegFileName(image.fileName));
}
