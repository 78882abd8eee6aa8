import { decodeCursor, encodeCursor } from './cursors.js';
import { ENTITY_TABLES } from './entityTables.js';
import { toMatchExpression } from './searchIndex.js';
import { getAccessPredicate, isRestricted } from '../access/accessPredicate.js';

/**
 * @typedef {object} ListDefinition
 * @property {string} entity
 * @property {string} recordSql The record's JSON, as an expression on the entity's table.
 * @property {Record<string, Filter>} filters By query parameter.
 *
 * @typedef {object} Filter
 * @property {string} [sql] A condition that reads the parameter as `@name`.
 * @property {string} [anyOfColumn] For an array: the column that must equal one of its values.
 * @property {boolean} [isSelective] Its index narrows the table more than the user's access does.
 */

/** @typedef {Buffer} PageJson `{ items, nextCursor }` in UTF-8. `parsePage` reads it. */

export const SORT_KEY_CURSOR_TYPES = ['string', 'number'];
export const EMPTY_PAGE_JSON = Buffer.from(JSON.stringify({ items: [], nextCursor: null }));

/** With a bare parameter as its limit, SQLite compiles a statement again on every run. */
const LIMIT_SQL = 'LIMIT +@rowCount';

function toSqlValue(value) {
  if (Array.isArray(value)) return JSON.stringify(value);
  return typeof value === 'boolean' ? Number(value) : value;
}

/** SQLite reads an index in paging order only for a single value. */
function getFilterSql({ sql, anyOfColumn }, name, value) {
  if (sql) return sql;
  return value.length === 1
    ? `${anyOfColumn} = @${name} ->> 0`
    : `${anyOfColumn} IN (SELECT value FROM json_each(@${name}))`;
}

function getFilterClause(definition, query) {
  const names = Object.keys(definition.filters).filter(name => query[name] !== undefined);
  return {
    sql: names
      .map(name => ` AND ${getFilterSql(definition.filters[name], name, query[name])}`)
      .join(''),
    parameters: Object.fromEntries(names.map(name => [name, toSqlValue(query[name])])),
    isSelective: names.some(name => definition.filters[name].isSelective),
  };
}

/** The user's own entries in `record_readers`. Only a filter needs the records' rows. */
function getReadableSql(entity, filter) {
  const table = ENTITY_TABLES[entity];
  const joinSql = filter.sql && `CROSS JOIN ${table} ON ${table}.sequence = record_sequence`;
  const selectByReader = readerParameter => `SELECT record_sequence FROM record_readers ${joinSql}
    WHERE reader_id = ${readerParameter} AND record_readers.entity = '${entity}'
      AND record_sequence < @beforeSequence${filter.sql}`;
  return ['@userId', '@everyoneId', '@financeId'].map(selectByReader).join(' UNION ');
}

/** Starts from whichever index is the narrowest: the user's readable records, the search index, or the table's. */
function getNewestFirstSql(entity, user, filter, hasSearch) {
  const table = ENTITY_TABLES[entity];
  const conditions = `${getAccessPredicate(entity)}${filter.sql}`;
  const searchSql = `SELECT search.rowid FROM ${table}_search(@match) AS search`;

  if (isRestricted(entity) && !filter.isSelective && user.role !== 'admin') {
    // Merging two ordered streams costs far less than checking the readers of every match.
    const intersectSql = ` INTERSECT ${searchSql} WHERE search.rowid < @beforeSequence`;
    return getReadableSql(entity, filter) + (hasSearch ? intersectSql : '');
  }
  if (hasSearch) {
    return `${searchSql} CROSS JOIN ${table} ON ${table}.sequence = search.rowid
      WHERE search.rowid < @beforeSequence AND ${conditions}`;
  }
  return `SELECT sequence FROM ${table} WHERE sequence < @beforeSequence AND ${conditions}`;
}

/**
 * @param {{ table: string, recordSql: string, orderSql?: string }} source
 * @param {{ sequences: number[], nextCursor: string | null }} page
 * @returns {PageJson}
 */
export function serializePage(database, user, source, { sequences, nextCursor }) {
  const { table, recordSql, orderSql = `${table}.sequence DESC` } = source;
  return database.getValue(
    `SELECT CAST(json_object(
       'items', json_group_array(${recordSql} ORDER BY ${orderSql}), 'nextCursor', @nextCursor) AS BLOB)
     FROM ${table} WHERE ${table}.sequence IN (SELECT value FROM json_each(@sequences))`,
    { ...user.accessParameters, sequences: JSON.stringify(sequences), nextCursor },
  );
}

/** @param {PageJson} pageJson */
export function parsePage(pageJson) {
  return JSON.parse(pageJson.toString());
}

export function decodeSequenceCursor(cursor) {
  return cursor ? decodeCursor(cursor, ['number'])[0] : Number.MAX_SAFE_INTEGER;
}

/** @param {number[]} sequences Newest first, and one more than `limit` if there is a next page. */
export function toSequencePage(sequences, limit) {
  return {
    sequences: sequences.slice(0, limit),
    nextCursor: sequences.length > limit ? encodeCursor([sequences[limit - 1]]) : null,
  };
}

/**
 * One page of the records that `user` may read. `query` holds `limit`, `cursor`, `q` and filters.
 *
 * @param {ListDefinition} definition
 * @returns {PageJson}
 */
export function listNewestFirst(database, user, definition, query) {
  const { entity, recordSql } = definition;
  const { limit, cursor, q } = query;
  const filter = getFilterClause(definition, query);

  const sequences = database.getValues(
    `${getNewestFirstSql(entity, user, filter, Boolean(q))} ORDER BY 1 DESC ${LIMIT_SQL}`,
    {
      ...filter.parameters,
      ...user.accessParameters,
      match: q && toMatchExpression(q),
      // FTS5 seeks to a rowid bound only if it is an integer, and a JavaScript number binds as a real.
      beforeSequence: BigInt(decodeSequenceCursor(cursor)),
      rowCount: limit + 1,
    },
  );
  const source = { table: ENTITY_TABLES[entity], recordSql };
  return serializePage(database, user, source, toSequencePage(sequences, limit));
}

/**
 * Like `listNewestFirst`, in the order of `sortKeySql`, an indexed text expression. Search results
 * stay newest first: sorting them would read every match of a common word.
 */
export function listBySortKey(database, user, { sortKeySql, ...definition }, query) {
  const { limit, cursor, q } = query;
  if (q) return listNewestFirst(database, user, definition, query);

  const table = ENTITY_TABLES[definition.entity];
  const [afterSortKey, afterSequence] = cursor
    ? decodeCursor(cursor, SORT_KEY_CURSOR_TYPES)
    : ['', 0];
  const filter = getFilterClause(definition, query);

  const keys = database.getRows(
    `SELECT ${sortKeySql} AS sortKey, sequence FROM ${table}
     WHERE ${getAccessPredicate(definition.entity)}${filter.sql}
       AND (${sortKeySql}, sequence) > (@afterSortKey, @afterSequence)
     ORDER BY sortKey, sequence ${LIMIT_SQL}`,
    {
      ...filter.parameters,
      ...user.accessParameters,
      afterSortKey,
      afterSequence,
      rowCount: limit + 1,
    },
  );
  const lastKey = keys[limit - 1];
  const source = { table, recordSql: definition.recordSql, orderSql: `${sortKeySql}, sequence` };
  return serializePage(database, user, source, {
    sequences: keys.slice(0, limit).map(key => key.sequence),
    nextCursor: keys.length > limit ? encodeCursor([lastKey.sortKey, lastKey.sequence]) : null,
  });
}

export function listAlphabetically(database, user, definition, query) {
  const sortKeySql = `${ENTITY_TABLES[definition.entity]}.sort_key`;
  return listBySortKey(database, user, { ...definition, sortKeySql }, query);
}
