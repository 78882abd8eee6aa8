/** The image types that both iOS and Android can decode. */
const IMAGE_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp|heic|heif)$/;

export function isImage({ mimeType }) {
  return IMAGE_TYPE_PATTERN.test(mimeType);
}

export function isPdf({ mimeType }) {
  return mimeType === 'application/pdf';
}
