import {
  addSave,
  countFailedAttempt,
  createEmptyQueue,
  discardSave,
  dismissReplacedSave,
  EPOCH_TIMESTAMP,
  failSave,
  findNextChange,
  listFileKeys,
  removeAppliedChange,
  requeueSave,
} from './queueRules';

const EARLIER = '2027-01-10T08:00:00.000Z';
const LATER = '2027-01-11T08:00:00.000Z';

/** Each change is a save of its own, with the same id. */
function buildQueue(...changes) {
  return changes.reduce(
    (queue, { fileKeys = [], ...change }) =>
      addSave(queue, { id: change.id, fileKeys }, [
        { entity: 'document', op: 'update', saveId: change.id, ...change },
      ]),
    createEmptyQueue('device'),
  );
}

function failRepeatedly(queue, changeId, attemptCount) {
  return Array.from({ length: attemptCount }).reduce(
    current => countFailedAttempt(current, changeId),
    queue,
  );
}

describe('bases', () => {
  test('a change to a pending create has the Unix epoch as its base', () => {
    const queue = buildQueue(
      { id: 'a', entityId: 'x', op: 'create' },
      { id: 'b', entityId: 'x', baseUpdatedAt: LATER },
    );

    expect(queue.pendingChanges[1].baseUpdatedAt).toBe(EPOCH_TIMESTAMP);
  });

  test('a change takes the base of the oldest queued change to its record', () => {
    const queue = buildQueue(
      { id: 'a', entityId: 'x', baseUpdatedAt: EARLIER },
      { id: 'b', entityId: 'x', baseUpdatedAt: LATER },
    );

    expect(queue.pendingChanges[1].baseUpdatedAt).toBe(EARLIER);
  });

  test("an approval takes the base of its target's oldest queued change", () => {
    const target = { entity: 'document', entityId: 'x', baseUpdatedAt: LATER };

    const queue = buildQueue(
      { id: 'a', entityId: 'x', baseUpdatedAt: EARLIER },
      { id: 'b', entity: 'process', entityId: 'p', target },
    );

    expect(queue.pendingChanges[1].target.baseUpdatedAt).toBe(EARLIER);
  });
});

describe('dependencies', () => {
  test('a change depends on the earlier change to its record', () => {
    const queue = buildQueue(
      { id: 'a', entityId: 'x' },
      { id: 'b', entityId: 'y' },
      { id: 'c', entityId: 'x' },
    );

    expect(queue.pendingChanges[2].dependsOnIds).toEqual(['a']);
  });

  test('a change depends on the create of a record that it names', () => {
    const queue = buildQueue(
      { id: 'a', entity: 'company', entityId: 'c', op: 'create' },
      { id: 'b', entityId: 'x', payload: { counterpartyId: 'c' } },
    );

    expect(queue.pendingChanges[1].dependsOnIds).toEqual(['a']);
  });

  test("a change to a child row does not depend on a change to another of the record's rows", () => {
    const queue = buildQueue(
      { id: 'a', entityId: 'x', op: 'create' },
      { id: 'b', entityId: 'x', childId: 'first' },
      { id: 'c', entityId: 'x', childId: 'second' },
    );

    expect(queue.pendingChanges[2].dependsOnIds).toEqual(['a']);
  });

  test('a change to a child row depends on the earlier change to that row', () => {
    const queue = buildQueue(
      { id: 'a', entityId: 'x', childId: 'first' },
      { id: 'b', entityId: 'x', childId: 'first' },
    );

    expect(queue.pendingChanges[1].dependsOnIds).toEqual(['a']);
  });

  test('a change to the whole record depends on the changes to each of its child rows', () => {
    const queue = buildQueue(
      { id: 'a', entityId: 'x', childId: 'first' },
      { id: 'b', entityId: 'x', childId: 'second' },
      { id: 'c', entityId: 'x' },
    );

    expect(queue.pendingChanges[2].dependsOnIds).toEqual(['a', 'b']);
  });

  test("an approval depends on its target's changes", () => {
    const target = { entity: 'document', entityId: 'x' };

    const queue = buildQueue(
      { id: 'a', entityId: 'x' },
      { id: 'b', entity: 'process', entityId: 'p', target },
    );

    expect(queue.pendingChanges[1].dependsOnIds).toEqual(['a']);
  });
});

describe('order', () => {
  const changes = [
    { id: 'a', entityId: 'x' },
    { id: 'b', entityId: 'x' },
    { id: 'c', entityId: 'y' },
  ];

  test('a change that waits for its retry blocks all later ones', () => {
    const queue = failRepeatedly(buildQueue(...changes), 'a', 4);

    expect(findNextChange(queue, new Set(['a']))).toBeUndefined();
  });

  test('a flagged change blocks only its dependants', () => {
    const queue = failRepeatedly(buildQueue(...changes), 'a', 5);

    expect(findNextChange(queue, new Set(['a'])).id).toBe('c');
  });

  test('a flagged change blocks the rest of its save, whose rejection would report it as failed', () => {
    const save = [
      { id: 'a', saveId: 's', entity: 'company', entityId: 'x', op: 'create' },
      { id: 'b', saveId: 's', entity: 'booking', entityId: 'y', op: 'create' },
    ];
    const queue = failRepeatedly(addSave(buildQueue(), { id: 's', fileKeys: [] }, save), 'a', 5);

    expect(findNextChange(queue, new Set(['a']))).toBeUndefined();
  });

  test('a flagged change is still retried', () => {
    const queue = failRepeatedly(buildQueue(...changes), 'a', 5);

    expect(findNextChange(queue, new Set()).id).toBe('a');
  });
});

describe('failures', () => {
  const changes = [
    { id: 'a', entityId: 'x', fileKeys: ['f'] },
    { id: 'b', entityId: 'x' },
    { id: 'c', entityId: 'x' },
    { id: 'd', entityId: 'y' },
  ];
  const rejection = { saveId: 'a', problem: { code: 'forbidden' }, failedAt: LATER };

  test('a rejected change takes its direct and indirect dependants out of the queue', () => {
    const queue = failSave(buildQueue(...changes), rejection);

    expect(queue.pendingChanges.map(change => change.id)).toEqual(['d']);
  });

  test('each removed save is kept with its own cause', () => {
    const queue = failSave(buildQueue(...changes), rejection);

    expect(queue.failedChanges.map(item => item.problem.code)).toEqual([
      'forbidden',
      'dependency_failed',
      'dependency_failed',
    ]);
  });

  test('a failed change keeps its files', () => {
    expect(listFileKeys(failSave(buildQueue(...changes), rejection))).toEqual(['f']);
  });

  test('an applied change releases its files', () => {
    expect(listFileKeys(removeAppliedChange(buildQueue(...changes), 'a'))).toEqual([]);
  });

  test('a requeued save no longer depends on the rejected change', () => {
    const queue = requeueSave(failSave(buildQueue(...changes), rejection), 'b');

    expect(queue.pendingChanges.at(-1)).toMatchObject({ id: 'b', dependsOnIds: [] });
  });

  test('requeuing a save twice queues it once', () => {
    const queue = requeueSave(failSave(buildQueue(...changes), rejection), 'b');

    expect(requeueSave(queue, 'b')).toEqual(queue);
  });

  test('discarding a save keeps the input of its dependants', () => {
    const queue = discardSave(buildQueue(...changes), { saveId: 'a', failedAt: LATER });

    expect(queue.failedChanges.map(item => item.saveId)).toEqual(['b', 'c']);
  });
});

describe('replacing a failed save', () => {
  function failCreateAndUpdate(update) {
    const queue = buildQueue(
      { id: 'a', entityId: 'x', op: 'create' },
      { id: 'b', entityId: 'x', ...update },
    );
    return failSave(queue, { saveId: 'a', problem: { code: 'forbidden' }, failedAt: LATER });
  }

  test('an edit also replaces the failed create of its record', () => {
    const queue = dismissReplacedSave(failCreateAndUpdate(), 'b');

    expect(queue.failedChanges).toEqual([]);
  });

  test('a command leaves the failed create of its record', () => {
    const queue = dismissReplacedSave(failCreateAndUpdate({ action: 'share' }), 'b');

    expect(queue.failedChanges.map(item => item.saveId)).toEqual(['a']);
  });
});
