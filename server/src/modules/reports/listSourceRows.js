import { decodeCursor, encodeCursor } from '../../db/cursors.js';

/** Sorts after every date and timestamp. */
const LAST_SORT_KEY = '~';

/**
 * The rows behind a figure. A report groups the same `fromSql`, so the two cannot disagree.
 *
 * @typedef {object} RowSource
 * @property {string} fromSql `FROM … WHERE …`
 * @property {string} columnsSql
 * @property {string} dateSql The date or timestamp that orders the rows, the latest first.
 * @property {string} sequenceSql A unique integer, for rows with the same date.
 * @property {string} valueSql The integer that the figure adds up.
 */

/**
 * `summary` has the `count` and `total` of all pages, and comes with the first page only.
 *
 * @param {RowSource} source
 */
export function listSourceRows(database, source, parameters, { cursor, limit }) {
  const { fromSql, columnsSql, dateSql, sequenceSql, valueSql } = source;
  const [beforeDate, beforeSequence] = cursor
    ? decodeCursor(cursor, ['string', 'number'])
    : [LAST_SORT_KEY, 0];

  const rows = database.getRows(
    `SELECT ${columnsSql}, ${dateSql} AS sortDate, ${sequenceSql} AS sortSequence ${fromSql}
       AND (${dateSql}, ${sequenceSql}) < (@beforeDate, @beforeSequence)
     ORDER BY sortDate DESC, sortSequence DESC LIMIT @rowCount`,
    { ...parameters, beforeDate, beforeSequence, rowCount: limit + 1 },
  );
  const lastRow = rows[limit - 1];
  const summarySql = `SELECT count(*) AS count, coalesce(sum(${valueSql}), 0) AS total ${fromSql}`;
  return {
    items: rows.slice(0, limit).map(({ sortDate, sortSequence, ...item }) => item),
    nextCursor: rows.length > limit ? encodeCursor([lastRow.sortDate, lastRow.sortSequence]) : null,
    summary: cursor ? null : database.getRow(summarySql, parameters),
  };
}
