import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { storeFile } from '../../../../server/src/modules/files/service.js';
import { createUploadDirectory } from '../../../../server/src/modules/files/storage.js';

/** Returns the `fileKey`. */
export async function uploadFile(context, dataDirectory, { fileName, mimeType, bytes }) {
  const temporaryPath = path.join(await createUploadDirectory(dataDirectory), randomUUID());
  await writeFile(temporaryPath, bytes);
  const file = await storeFile(context, dataDirectory, { temporaryPath, fileName, mimeType });
  return file.fileKey;
}
