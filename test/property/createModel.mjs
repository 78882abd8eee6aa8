import { EPOCH_TIMESTAMP } from '../../src/sync/queueRules.js';

const SELECT_EVENTS = `SELECT rowid AS sequence, record_id AS recordId, record_updated_at AS updatedAt
  FROM audit_events WHERE rowid > @sequence ORDER BY rowid`;

/**
 * What the users saved and what the server did with it. Effects are read from the audit log and
 * attributed to the request that caused them, so neither idempotency keys nor device ids are trusted.
 */
export function createModel(database) {
  const changesById = new Map();
  const undoneChangeIds = new Set();
  const violations = [];
  /** `effectCounts` has an entry for each change that the server accepted. */
  let timeline = { events: [], effectCounts: new Map() };

  /** @param {string | null} writer A device and its user, or null for a write from elsewhere. */
  function recordWrites(writer = null) {
    const sequence = timeline.events.at(-1)?.sequence ?? 0;
    const events = database.getRows(SELECT_EVENTS, { sequence });
    timeline.events.push(...events.map(event => ({ ...event, writer })));
    return events;
  }

  function hasUnseenForeignWrite({ writer, change }) {
    const references = change.target?.baseUpdatedAt ? [change, change.target] : [change];
    return references.some(({ entityId, baseUpdatedAt = EPOCH_TIMESTAMP }) =>
      timeline.events.some(
        event =>
          event.recordId === entityId && event.writer !== writer && event.updatedAt > baseUpdatedAt,
      ),
    );
  }

  function recordResponse({ writer, changeId, response }) {
    const { status, data, config } = response;
    const addViolation = text => violations.push(`${config.method} ${config.url} ${text}`);
    const hasEffect = recordWrites(writer).length > 0;
    if (status >= 500) addViolation(`failed with status=${status}`);

    const saved = changesById.get(changeId);
    if (!saved) return;
    if (saved.writer !== writer) addViolation(`of ${saved.writer} was sent by ${writer}`);
    if (status === 409 && JSON.parse(data).code === 'conflict' && !hasUnseenForeignWrite(saved)) {
      addViolation(`of ${writer} conflicts with its own device`);
    }
    if (hasEffect && hasUnseenForeignWrite(saved)) addViolation('overwrote an unseen write');
    if (status < 300 || hasEffect) {
      const effectCount = timeline.effectCounts.get(changeId) ?? 0;
      timeline.effectCounts.set(changeId, effectCount + (hasEffect ? 1 : 0));
    }
  }

  function restoreTimeline(backup) {
    for (const changeId of timeline.effectCounts.keys()) {
      if (!backup.effectCounts.has(changeId)) undoneChangeIds.add(changeId);
    }
    timeline = structuredClone(backup);
  }

  recordWrites();
  return {
    violations,
    recordWrites,
    recordResponse,
    restoreTimeline,
    copyTimeline: () => structuredClone(timeline),
    /** @param {{ id: string, writer: string, userId: string, change: object, request: object }} saved */
    recordSavedChange: saved => changesById.set(saved.id, saved),
    listSavedChanges: () => [...changesById.values()],
    /** Undefined unless the server accepted the change. */
    getEffectCount: changeId => timeline.effectCounts.get(changeId),
    isUndone: changeId => undoneChangeIds.has(changeId),
  };
}
