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
  };
}

export function toStepValues({ assigneeRole, dueDays, ...step }, index) {
  return { ...step, assignee: assigneeRole ?? NAMED_USER, dueDays: String(dueDays), index };
}

export function toStep({ assignee, assigneeUserId, dueDays, index, ...values }) {
  const isNamed = assignee === NAMED_USER;
  return {
    ...values,
    assigneeRole: isNamed ? null : assignee,
    assigneeUserId: isNamed ? assigneeUserId : null,
    dueDays: /^\d+$/.test(dueDays.trim()) ? Number(dueDays) : null,
  };
}

/** Returns `steps` with `step` at `index`, in place of any earlier version of it. */
export function placeStep(steps, step, index) {
  const otherSteps = steps.filter(({ id }) => id !== step.id);
  return [...otherSteps.slice(0, index), step, ...otherSteps.slice(index)];
}
