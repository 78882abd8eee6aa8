export function findStoredOutcome(database, { userId, idempotencyKey }) {
  const row = database.getRow(
    `SELECT request_line AS requestLine, problem FROM idempotency_keys
     WHERE user_id = @userId AND idempotency_key = @idempotencyKey`,
    { userId, idempotencyKey },
  );
  return row && { ...row, problem: JSON.parse(row.problem) };
}

/** `problem` is null for a success, whose status follows from the request line. */
export function insertOutcome(database, outcome) {
  database.execute(
    `INSERT INTO idempotency_keys (user_id, idempotency_key, request_line, problem, created_at)
     VALUES (@userId, @idempotencyKey, @requestLine, @problem, @createdAt)`,
    { ...outcome, problem: outcome.problem && JSON.stringify(outcome.problem) },
  );
}
