import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Umzug } from 'umzug';

import { ConfigError } from '../config.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Older code would write rows that break the later schema's rules. */
function assertNoLaterMigrations(database) {
  const knownNames = readdirSync(MIGRATIONS_DIRECTORY);
  const unknownNames = database
    .getValues('SELECT name FROM migrations')
    .filter(name => !knownNames.includes(name));
  if (unknownNames.length > 0) {
    throw new ConfigError(
      `the database is from a later release: this one does not have ${unknownNames.join(', ')}`,
    );
  }
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(database) {
  database.connection.exec('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY) STRICT');
  assertNoLaterMigrations(database);

  // A migration is logged inside its own transaction, so that a crash cannot separate the two.
  function applyMigration({ name, path }) {
    database.runTransaction(() => {
      database.connection.exec(readFileSync(path, 'utf8'));
      database.execute('INSERT INTO migrations (name) VALUES (@name)', { name });
    });
  }

  const umzug = new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: MIGRATIONS_DIRECTORY }],
      resolve: migration => ({ name: migration.name, up: () => applyMigration(migration) }),
    },
    storage: {
      executed: () => database.getValues('SELECT name FROM migrations'),
      logMigration: () => {},
      unlogMigration: () => {},
    },
    logger: undefined,
  });
  const migrations = await umzug.up();
  return migrations.map(migration => migration.name);
}
