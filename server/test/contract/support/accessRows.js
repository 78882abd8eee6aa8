import { TEST_START_TIME } from '../../support/startTestServer.js';

/**
 * One valid request, and who may make it.
 *
 * @typedef {object} AccessRow
 * @property {string} operationId
 * @property {Record<number, string[]>} statuses The actors that get each status. The rest get 404.
 * @property {string} [record] The fixture record whose id is `{id}` in the path.
 * @property {(records: object) => object} [params] The path parameters, where they are not just `{id}`.
 * @property {(records: object) => object} [query]
 * @property {(records: object) => object} [body]
 * @property {string} [creates] A fixture record of the kind that the body's `id` creates.
 * @property {string} [lists] A fixture record that the response holds for each of its readers.
 * @property {string[]} [opaqueIds] The id fields of a write that accept an unknown id, since they
 *   are ignored or name something only within the record.
 */

/** Later than every write of the fixture, so that no update is a conflict. */
const BASE_UPDATED_AT = new Date(Date.parse(TEST_START_TIME) + 60_000).toISOString();

export function buildRequest(row, operation, records) {
  const body = row.body?.(records);
  return {
    params: row.params?.(records) ?? { id: records[row.record]?.id },
    query: row.query?.(records),
    body: operation.method === 'PATCH' ? { baseUpdatedAt: BASE_UPDATED_AT, ...body } : body,
  };
}

export function getExpectedStatus({ statuses }, actorName) {
  return Number(Object.keys(statuses).find(status => statuses[status].includes(actorName)) ?? 404);
}

/** The admin where allowed, who reaches the most. Integer keys ascend, so the first is the success. */
export function getAllowedActorName({ statuses }) {
  const [actorNames] = Object.values(statuses);
  return actorNames.includes('admin') ? 'admin' : actorNames[0];
}

export function describeRow({ operationId, record, lists }) {
  return [operationId, record ?? lists].filter(Boolean).join(' ');
}
