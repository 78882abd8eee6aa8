/** The image types that both iOS and Android can decode. */
const IMAGE_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp|heic|heif)$/;

export function isImage({ mimeType }) {
  return IMAGE_TYPE_PATTERN.test(mimeType);
}

export function isPdf({ mimeType }) {
  return mimeType === 'application/pdf';
}

/** Some file providers give XML a generic type, so the name counts too. */
export function isXml({ mimeType, fileName }) {
  return /^(application|text)\/xml$/.test(mimeType) || /\.xml$/i.test(fileName);
}
