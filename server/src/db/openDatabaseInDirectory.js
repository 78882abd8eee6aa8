import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { openDatabase } from './openDatabase.js';
import { ConfigError } from '../config.js';

export const DATABASE_NAME = 'parafa.sqlite';
/** Where a restore prepares the new data, inside the data directory. */
export const STAGING_DIRECTORY_NAME = 'restore-staging';

/** Creates `dataDirectory`, readable by its owner only, and the database if they do not exist. */
export function openDatabaseInDirectory(dataDirectory) {
  const databasePath = path.join(dataDirectory, DATABASE_NAME);
  if (!existsSync(databasePath) && existsSync(path.join(dataDirectory, STAGING_DIRECTORY_NAME))) {
    throw new ConfigError(
      `DATA_DIRECTORY=${dataDirectory} holds an unfinished restore; run the restore again`,
    );
  }
  try {
    mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
    return openDatabase(databasePath);
  } catch (error) {
    throw new ConfigError(`DATA_DIRECTORY=${dataDirectory} cannot be opened (${error.message})`);
  }
}
