/** Undoes whatever the server writes during `operation`, so that all requests share one fixture. */
export async function runAndRollBack({ connection }, operation) {
  connection.exec('BEGIN');
  try {
    return await operation();
  } finally {
    connection.exec('ROLLBACK');
  }
}

/** Every row of every table, as text. */
export function dumpRows(database) {
  const tables = database.getValues("SELECT name FROM pragma_table_list WHERE type = 'table'");
  return tables.flatMap(table =>
    table.startsWith('sqlite_')
      ? []
      : database.getRows(`SELECT * FROM ${table}`).map(row => table + JSON.stringify(row)),
  );
}
