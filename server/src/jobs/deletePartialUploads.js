import { subHours } from 'date-fns/subHours';
import { statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { createUploadDirectory } from '../modules/files/storage.js';

const MAX_IDLE_HOURS = 1;

/** Deletes the temporary files of uploads that a crash interrupted. */
export async function deletePartialUploads({ config, now }) {
  const uploadDirectory = await createUploadDirectory(config.dataDirectory);
  const cutoff = subHours(now, MAX_IDLE_HOURS);
  for (const name of await readdir(uploadDirectory)) {
    const filePath = path.join(uploadDirectory, name);
    // A running upload can finish after the directory was listed.
    const stats = statSync(filePath, { throwIfNoEntry: false });
    if (stats?.mtime < cutoff) await rm(filePath, { force: true });
  }
}
