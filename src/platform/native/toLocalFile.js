import { File } from 'expo-file-system';

/** Pickers may omit the name and type, and may report the size of the original, not of the copy. */
export function toLocalFile({ uri, fileName, mimeType }) {
  const file = new File(uri);
  return {
    uri,
    fileName: fileName || file.name,
    mimeType: mimeType || file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}
