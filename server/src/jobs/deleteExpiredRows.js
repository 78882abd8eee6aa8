import { subDays } from 'date-fns/subDays';

import { runInBatches } from './runInBatches.js';

/** How long a phone can stay offline and still replay a change whose response it lost. */
const IDEMPOTENCY_KEY_RETENTION_DAYS = 366;

const DELETE_STATEMENTS = [
  'DELETE FROM idempotency_keys WHERE created_at < @keyCutoff LIMIT @limit',
  'DELETE FROM access_tokens WHERE expires_at <= @now LIMIT @limit',
  'DELETE FROM refresh_tokens WHERE expires_at <= @now LIMIT @limit',
  'DELETE FROM sessions WHERE NOT EXISTS (SELECT 1 FROM refresh_tokens WHERE session_id = sessions.id) LIMIT @limit',
  // An exchanged code goes with its session, so that a second exchange is still detected.
  'DELETE FROM authorization_codes WHERE session_id IS NULL AND expires_at <= @now LIMIT @limit',
  'DELETE FROM activation_tokens WHERE expires_at <= @now LIMIT @limit',
];

export async function deleteExpiredRows({ database, now, signal }) {
  const parameters = {
    now: now.toISOString(),
    keyCutoff: subDays(now, IDEMPOTENCY_KEY_RETENTION_DAYS).toISOString(),
  };
  for (const sql of DELETE_STATEMENTS) {
    await runInBatches(signal, limit => database.execute(sql, { ...parameters, limit }).changes);
  }
}
