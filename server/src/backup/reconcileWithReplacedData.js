import { formatRegisterNumber } from '@parafa/domain/documents';
import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';

/** Returns null when the database is lost or damaged, which is a usual reason for a restore. */
function readReplacedData(databasePath) {
  if (!existsSync(databasePath)) return null;

  let connection;
  try {
    connection = new Sqlite(databasePath, { readonly: true });
    const selectRows = sql => connection.prepare(sql).all();
    return {
      counters: selectRows(
        'SELECT org_id AS orgId, type, year, last_sequence AS lastSequence FROM register_counters',
      ),
      users: selectRows('SELECT id, role, active, password_hash AS passwordHash FROM users'),
    };
  } catch (error) {
    if (error instanceof Sqlite.SqliteError) return null;
    throw error;
  } finally {
    connection?.close();
  }
}

/** A number issued after the backup may be on paper already, so it is never issued again. */
function advanceRegisterCounter(database, counter) {
  const restored = database.getRow(
    `SELECT workspace, coalesce(last_sequence, 0) AS lastSequence FROM organisations
     LEFT JOIN register_counters ON register_counters.org_id = id AND type = @type AND year = @year
     WHERE id = @orgId`,
    counter,
  );
  if (!restored || restored.lastSequence >= counter.lastSequence) return [];

  database.execute(
    `INSERT OR REPLACE INTO register_counters (org_id, type, year, last_sequence)
     VALUES (@orgId, @type, @year, @lastSequence)`,
    counter,
  );
  return [
    {
      workspace: restored.workspace,
      firstNumber: formatRegisterNumber({ ...counter, sequence: restored.lastSequence + 1 }),
      lastNumber: formatRegisterNumber({ ...counter, sequence: counter.lastSequence }),
    },
  ];
}

/** Only reported, because the later change may be the very damage that the restore undoes. */
function findRevertedAccount(database, user) {
  return database.getRow(
    `SELECT workspace, email FROM users JOIN organisations ON organisations.id = users.org_id
     WHERE users.id = @id AND (role, active, password_hash) IS NOT (@role, @active, @passwordHash)`,
    user,
  );
}

/** Returns what the operator has to know, or null if the replaced database cannot be read. */
export function reconcileWithReplacedData(database, replacedDatabasePath) {
  const replaced = readReplacedData(replacedDatabasePath);
  if (!replaced) return null;

  return database.runTransaction(() => ({
    skippedRanges: replaced.counters.flatMap(counter => advanceRegisterCounter(database, counter)),
    revertedAccounts: replaced.users.flatMap(user => findRevertedAccount(database, user) ?? []),
  }));
}
