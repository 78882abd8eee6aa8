import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  applyCancellation,
  applyDecision,
  getProcessOutcome,
  isStepOverdue,
} from '../src/processes.js';
import { assertProperty } from './support/assertProperty.js';
import { ACTOR, createProcess } from './support/fixtures.js';

const stepKindLists = fc.array(fc.constantFrom('task', 'approval'), { minLength: 1, maxLength: 8 });

/** Completes or approves the first `stepCount` steps. */
function acceptSteps(process, stepCount) {
  return process.steps
    .slice(0, stepCount)
    .reduce(
      (previous, { id, kind }) =>
        applyDecision(
          previous,
          { stepId: id, decision: kind === 'task' ? 'complete' : 'approve' },
          ACTOR,
        ),
      process,
    );
}

test('has exactly one active step while it runs', () => {
  assertProperty(stepKindLists, fc.nat(), (kinds, randomNumber) => {
    const acceptedCount = randomNumber % kinds.length;

    const { steps, currentStep } = acceptSteps(createProcess(kinds), acceptedCount);

    assert.deepEqual(
      steps.filter(step => step.status === 'active').map(step => step.order),
      [acceptedCount + 1],
    );
    assert.equal(currentStep, acceptedCount + 1);
  });
});

test('approves its target on completion only if it had an approval', () => {
  assertProperty(stepKindLists, kinds => {
    const process = acceptSteps(createProcess(kinds), kinds.length);

    assert.equal(process.status, 'completed');
    assert.equal(getProcessOutcome(process), kinds.includes('approval') ? 'approved' : null);
  });
});

test('rejects its target despite earlier approvals', () => {
  const process = acceptSteps(createProcess(['approval', 'approval']), 1);

  assert.equal(
    getProcessOutcome(
      applyDecision(process, { stepId: 'step-2', decision: 'reject', comment: 'No' }, ACTOR),
    ),
    'rejected',
  );
});

test('skips the open steps on cancellation', () => {
  const process = acceptSteps(createProcess(['approval', 'task', 'task']), 1);

  const { steps } = applyCancellation(process, { reason: 'Duplicate' }, ACTOR);

  assert.deepEqual(
    steps.map(step => step.status),
    ['approved', 'skipped', 'skipped'],
  );
});

for (const [description, step, isExpected] of [
  [
    'an active step past its due time',
    { status: 'active', dueAt: '2027-01-12T08:59:59.999Z' },
    true,
  ],
  ['an active step at its due time', { status: 'active', dueAt: ACTOR.now }, false],
  ['a step that was finished late', { status: 'done', dueAt: '2027-01-01T00:00:00.000Z' }, false],
]) {
  test(`${description} is ${isExpected ? 'overdue' : 'not overdue'}`, () => {
    assert.equal(isStepOverdue(step, ACTOR.now), isExpected);
  });
}
