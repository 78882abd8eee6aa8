export async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

export function toLocalFile(blob, fileName) {
  return {
    uri: URL.createObjectURL(blob),
    fileName,
    mimeType: blob.type || 'application/octet-stream',
    sizeBytes: blob.size,
  };
}

export function encodeJpeg(canvas, quality) {
  return new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', quality));
}
