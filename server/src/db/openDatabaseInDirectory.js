import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { openDatabase } from './openDatabase.js';
import { ConfigError } from '../config.js';

/** Creates `dataDirectory`, readable by its owner only, and the database if they do not exist. */
export function openDatabaseInDirectory(dataDirectory) {
  try {
    mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
    return openDatabase(path.join(dataDirectory, 'parafa.sqlite'));
  } catch (error) {
    throw new ConfigError(`DATA_DIRECTORY=${dataDirectory} cannot be opened (${error.message})`);
  }
}
