import Sqlite from 'better-sqlite3';

/**
 * Opens the database. Every query goes through a prepared statement that is cached by its SQL, so
 * values belong in `parameters`, never in the SQL text.
 *
 * @param {string} filePath A path, or `:memory:`.
 */
export function openDatabase(filePath) {
  const connection = new Sqlite(filePath);
  connection.pragma('journal_mode = WAL');
  // A phone deletes its copy of a change once the server has answered.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Otherwise each savepoint and multi-row statement may journal its pages in a temporary file.
  connection.pragma('temp_store = MEMORY');

  const statements = new Map();
  function prepareStatement(sql) {
    if (!statements.has(sql)) statements.set(sql, connection.prepare(sql));
    return statements.get(sql);
  }

  const transaction = connection.transaction(operation => operation());

  return {
    connection,
    getRow: (sql, parameters = {}) => prepareStatement(sql).pluck(false).get(parameters),
    getRows: (sql, parameters = {}) => prepareStatement(sql).pluck(false).all(parameters),
    /** The first column of the first row, or undefined. */
    getValue: (sql, parameters = {}) => prepareStatement(sql).pluck().get(parameters),
    getValues: (sql, parameters = {}) => prepareStatement(sql).pluck().all(parameters),
    execute: (sql, parameters = {}) => prepareStatement(sql).run(parameters),
    /** Inside another transaction it becomes a savepoint. */
    runTransaction: operation => transaction.immediate(operation),
    close: () => connection.close(),
  };
}

/** @typedef {ReturnType<typeof openDatabase>} Database */
