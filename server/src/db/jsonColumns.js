/*
 * SQLite builds each record's JSON, so a page reaches the response without becoming objects. These
 * return the SQL for the columns whose stored form differs from the API's.
 */

export function toBooleanSql(column) {
  return `json(iif(${column}, 'true', 'false'))`;
}

/** Minor units as a decimal string, or null. A double holds every decimal(12,2) to the cent. */
export function toAmountSql(column) {
  return `iif(${column} IS NULL, NULL, format('%.2f', ${column} / 100.0))`;
}
