import { subDays } from 'date-fns/subDays';

import { runInBatches } from './runInBatches.js';
import { IS_FILE_USED_SQL } from '../modules/files/repository.js';
import { removeFromStorage } from '../modules/files/storage.js';

/** A phone can upload a file, go offline for months, and only then send the change that uses it. */
const UNUSED_FILE_RETENTION_DAYS = 366;

const UPDATE_STATEMENTS = [
  `UPDATE files SET unused_since = NULL WHERE unused_since IS NOT NULL AND ${IS_FILE_USED_SQL} LIMIT @limit`,
  `UPDATE files SET unused_since = @now WHERE unused_since IS NULL AND NOT ${IS_FILE_USED_SQL} LIMIT @limit`,
];

export async function deleteUnusedFiles({ database, config, now, signal }) {
  for (const sql of UPDATE_STATEMENTS) {
    await runInBatches(
      signal,
      limit => database.execute(sql, { now: now.toISOString(), limit }).changes,
    );
  }

  const cutoff = subDays(now, UNUSED_FILE_RETENTION_DAYS).toISOString();
  await runInBatches(signal, async limit => {
    // The row goes first, so that no record can attach a file whose content is gone.
    const storageNames = database.getValues(
      `DELETE FROM files WHERE unused_since < @cutoff AND NOT ${IS_FILE_USED_SQL}
       RETURNING storage_name LIMIT @limit`,
      { cutoff, limit },
    );
    for (const name of storageNames) await removeFromStorage(config.dataDirectory, name);
    return storageNames.length;
  });
}
