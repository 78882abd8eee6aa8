import Sqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { ConfigError } from '../config.js';

/**
 * Keeps a second server or a restore out of `dataDirectory`. Returns the function that unlocks it.
 * Node has no file lock of its own, and the system releases SQLite's when the process dies.
 */
export function lockDataDirectory(dataDirectory) {
  let connection;
  try {
    mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
    connection = new Sqlite(path.join(dataDirectory, 'parafa.lock'), { timeout: 0 });
    // With no journal file, taking the lock needs no free disk space.
    connection.pragma('journal_mode = MEMORY');
    connection.exec('BEGIN EXCLUSIVE');
    return () => connection.close();
  } catch (error) {
    connection?.close();
    const reason =
      error.code === 'SQLITE_BUSY'
        ? 'is in use by a running server or restore'
        : `cannot be opened (${error.message})`;
    throw new ConfigError(`DATA_DIRECTORY=${dataDirectory} ${reason}`);
  }
}
