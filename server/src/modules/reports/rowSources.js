import { decodeCursor, encodeCursor } from '../../db/cursors.js';

/**
 * The rows behind a figure. A report, its pages and their summary all read one source, so they
 * cannot disagree.
 *
 * @typedef {object} RowSource
 * @property {string} table
 * @property {string[]} conditions A row meets at most one. Each reads one index, up to the date `@last`.
 * @property {string} dateSql The date or timestamp that orders the rows, the latest first.
 * @property {string} valueSql The integer that the figure adds up.
 * @property {{ last: string }} parameters
 */

/** A subquery of the source's rows, with their `value` and the other columns of `columnNames`. */
export function getRowsSql({ table, conditions, valueSql }, columnNames = []) {
  const columnsSql = [`${valueSql} AS value`, ...columnNames].join(', ');
  const selects = conditions.map(sql => `SELECT ${columnsSql} FROM ${table} WHERE ${sql}`);
  return `(${selects.join(' UNION ALL ')})`;
}

/** @returns {import('./figures.js').Group} */
export function sumSourceRows(database, source) {
  return database.getRow(
    `SELECT count(*) AS count, coalesce(sum(value), 0) AS total FROM ${getRowsSql(source)}`,
    source.parameters,
  );
}

/** @param {RowSource} source */
export function listSourceRows(database, source, columnsSql, { cursor, limit }) {
  const { table, conditions, dateSql, parameters } = source;
  const [beforeDate, beforeRowid] = cursor
    ? decodeCursor(cursor, ['string', 'number'])
    : [parameters.last, Number.MAX_SAFE_INTEGER];

  const pageSql = `ORDER BY ${dateSql} DESC, rowid DESC LIMIT +@rowCount`;
  const selects = conditions.map(
    sql => `SELECT * FROM (SELECT rowid FROM ${table}
      WHERE ${sql} AND (${dateSql} < @beforeDate OR rowid < @beforeRowid) ${pageSql})`,
  );
  const rows = database.getRows(
    `SELECT ${columnsSql}, ${dateSql} AS sortDate, rowid AS sortRowid FROM ${table}
     WHERE rowid IN (${selects.join(' UNION ALL ')}) ${pageSql}`,
    {
      ...parameters,
      last: beforeDate < parameters.last ? beforeDate : parameters.last,
      beforeDate,
      beforeRowid,
      rowCount: limit + 1,
    },
  );
  const lastRow = rows[limit - 1];
  return {
    items: rows.slice(0, limit).map(({ sortDate, sortRowid, ...item }) => item),
    nextCursor: rows.length > limit ? encodeCursor([lastRow.sortDate, lastRow.sortRowid]) : null,
  };
}
