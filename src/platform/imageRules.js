const MAX_IMAGE_EDGE_PIXELS = 1600;
export const JPEG_QUALITY = 0.7;

/** Fits the long edge within `MAX_IMAGE_EDGE_PIXELS`, and never enlarges. */
export function getDownscaledSize({ width, height }) {
  const scale = Math.min(1, MAX_IMAGE_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function toJpegFileName(fileName) {
  return `${fileName.replace(/\.[^.]+$/, '')}.jpg`;
}
