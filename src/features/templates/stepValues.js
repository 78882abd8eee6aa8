import { parseAmountInput } from '@parafa/domain/money';
import { trimToNull } from '@parafa/domain/validation';

/** The value of the `assignee` field for a step that names a user rather than a role. */
export const NAMED_USER = 'user';

export function buildNewStep(id) {
  return {
    id,
    name: '',
    kind: 'approval',
    instructions: '',
    assigneeRole: 'approver',
    assigneeUserId: null,
    dueDays: 2,
    minAmount: null,
  };
}

export function toStepValues(
  { assigneeRole, dueDays, minAmount, ...step },
  index,
  { formatAmountInput },
) {
  return {
    ...step,
    assignee: assigneeRole ?? NAMED_USER,
    dueDays: String(dueDays),
    minAmount: formatAmountInput(minAmount),
    index,
  };
}

export function toStep({ assignee, assigneeUserId, dueDays, minAmount, index, ...values }) {
  const isNamed = assignee === NAMED_USER;
  return {
    ...values,
    assigneeRole: isNamed ? null : assignee,
    assigneeUserId: isNamed ? assigneeUserId : null,
    dueDays: /^\d+$/.test(dueDays.trim()) ? Number(dueDays) : null,
    // Unparsable text is kept, so that validation reports it.
    minAmount: parseAmountInput(minAmount) ?? trimToNull(minAmount),
  };
}

/** Returns `steps` with `step` at `index`, replacing any earlier version of it. */
export function insertStep(steps, step, index) {
  const otherSteps = steps.filter(({ id }) => id !== step.id);
  return [...otherSteps.slice(0, index), step, ...otherSteps.slice(index)];
}
