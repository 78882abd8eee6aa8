import Sqlite from 'better-sqlite3';

import { createGroupCommitter } from './createGroupCommitter.js';

/** `toRow` names a row's values. The driver's own row objects take twice as long as its arrays. */
function compileStatement(connection, sql) {
  const statement = connection.prepare(sql);
  const columnNames = statement.reader ? statement.columns().map(column => column.name) : [];
  const emptyRow = Object.fromEntries(columnNames.map(name => [name, null]));

  function toRow(values) {
    const row = { ...emptyRow };
    columnNames.forEach((name, index) => {
      row[name] = values[index];
    });
    return row;
  }
  return { statement, toRow };
}

/** The driver would store an unpaired surrogate as invalid UTF-8, which no response may contain. */
function toBindings(parameters) {
  const bindings = { ...parameters };
  for (const name in bindings) {
    if (typeof bindings[name] === 'string') bindings[name] = bindings[name].toWellFormed();
  }
  return bindings;
}

/**
 * Opens the database. Every query goes through a prepared statement that is cached by its SQL, so
 * values belong in `parameters`, never in the SQL text.
 *
 * @param {string | Buffer} filePath A path, `:memory:`, or a serialized database to copy into memory.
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
    if (!statements.has(sql)) statements.set(sql, compileStatement(connection, sql));
    return statements.get(sql);
  }

  function getRow(sql, parameters) {
    const { statement, toRow } = prepareStatement(sql);
    const values = statement.raw().get(toBindings(parameters));
    return values && toRow(values);
  }

  function getRows(sql, parameters) {
    const { statement, toRow } = prepareStatement(sql);
    return statement.raw().all(toBindings(parameters)).map(toRow);
  }

  /** The first column of the first row, or undefined. */
  function getValue(sql, parameters) {
    return prepareStatement(sql).statement.pluck().get(toBindings(parameters));
  }

  function getValues(sql, parameters) {
    return prepareStatement(sql).statement.pluck().all(toBindings(parameters));
  }

  /** Like `getValue`, for a column of JSON. */
  function getJson(sql, parameters) {
    const json = getValue(sql, parameters);
    return json && JSON.parse(json);
  }

  const transaction = connection.transaction(operation => operation());

  return {
    connection,
    getRow,
    getRows,
    getValue,
    getValues,
    getJson,
    execute: (sql, parameters) => prepareStatement(sql).statement.run(toBindings(parameters)),
    /** Inside another transaction it becomes a savepoint. */
    runTransaction: operation => transaction.immediate(operation),
    commitInGroup: createGroupCommitter(operation => transaction.immediate(operation)),
    /** Takes the read lock once for many statements, instead of once for each. */
    runReadTransaction: operation => transaction.deferred(operation),
    close: () => connection.close(),
  };
}

/** @typedef {ReturnType<typeof openDatabase>} Database */
