import { ProblemError } from './errors.js';
import { sendProblem } from './handleError.js';
import { findStoredOutcome, insertOutcome } from '../db/idempotencyKeys.js';
import { findReadableRecord } from '../records/readableRecords.js';

/** Returns the problem, or null for a success. A rejected operation is rolled back to its savepoint. */
function attemptOperation(context, operation) {
  try {
    context.database.runTransaction(() => operation(context));
    return null;
  } catch (error) {
    if (error instanceof ProblemError) return error.problem;
    throw error;
  }
}

function runOnce(request, context, operation) {
  const idempotencyKey = request.get('Idempotency-Key');
  if (idempotencyKey === undefined) return attemptOperation(context, operation);

  const key = { userId: context.userId, idempotencyKey };
  const requestLine = `${request.method} ${request.path} ${request.body?.id ?? ''}`;
  const storedOutcome = findStoredOutcome(context.database, key);
  if (storedOutcome?.requestLine === requestLine) return storedOutcome.problem;
  if (storedOutcome) {
    throw new ProblemError(
      'idempotency_key_reused',
      `Idempotency-Key=${idempotencyKey} was first used for ${storedOutcome.requestLine}`,
    );
  }

  const problem = attemptOperation(context, operation);
  insertOutcome(context.database, { ...key, requestLine, problem, createdAt: context.now });
  return problem;
}

/**
 * Runs `operation` atomically, at most once for each `Idempotency-Key`. Responds with the
 * record as it is now, or with null (204 for a DELETE) when it is gone or no longer readable.
 *
 * @param {{ entity: string, id: string, status?: number }} result The record to respond with.
 * @param {(context: import('../records/createContext.js').Context) => void} operation Synchronous.
 */
export async function respondToWrite(request, response, { entity, id, status = 200 }, operation) {
  const { problem, record } = await request.context.database.commitInGroup(() => {
    const context = request.loadContext();
    return {
      problem: runOnce(request, context, operation),
      record: findReadableRecord(context, entity, id) ?? null,
    };
  });

  if (problem) {
    sendProblem(response, problem.status === 409 ? { ...problem, record } : problem);
    return;
  }
  request.publishChange();
  if (record) response.status(status).json(record);
  else if (request.method === 'DELETE') response.status(204).end();
  else response.status(status).type('json').send('null');
}
