import { MAX_TEMPLATE_STEP_COUNT } from './limits.js';
import { normalizeAmount } from './money.js';
import { pickFields } from './records.js';
import { checkMinAmount } from './thresholds.js';
import {
  checkRequiredName,
  checkText,
  checkUniqueIds,
  collectErrors,
  prefixErrors,
  trimToNull,
} from './validation.js';

export const TEMPLATE_CATEGORIES = [
  'sales',
  'purchasing',
  'customer_service',
  'controlling',
  'product_service',
  'custom',
];
/** What a process can run on. The app names each as `templates.targetType.<type>`. */
export const TARGET_TYPES = ['document', 'expense_claim', 'opportunity', 'none'];
export const STEP_KINDS = ['task', 'approval'];
export const TEMPLATE_FIELDS = [
  'name',
  'category',
  'active',
  'targetTypes',
  'documentTypes',
  'steps',
];
const MAX_DUE_DAYS = 365;

function buildTemplateStep(input, index, templateId) {
  return {
    id: input.id,
    templateId,
    order: index + 1,
    name: input.name.trim(),
    kind: input.kind,
    instructions: (input.instructions ?? '').trim(),
    assigneeRole: input.assigneeRole ?? null,
    assigneeUserId: input.assigneeUserId ?? null,
    dueDays: input.dueDays,
    minAmount: normalizeAmount(trimToNull(input.minAmount)),
  };
}

/** The position of a step in `input.steps` is its order. */
export function editTemplate(template, input) {
  const edited = { ...template, ...pickFields(input, TEMPLATE_FIELDS) };
  return {
    ...edited,
    name: edited.name.trim(),
    steps: edited.steps.map((step, index) => buildTemplateStep(step, index, template.id)),
  };
}

export function buildTemplate(input, { now }) {
  return editTemplate(
    { id: input.id, active: true, targetTypes: [], documentTypes: [], createdAt: now },
    input,
  );
}

export function validateTemplateStep(step, index) {
  const hasOneAssignee = (step.assigneeRole === null) !== (step.assigneeUserId === null);
  const hasValidDueDays =
    Number.isInteger(step.dueDays) && step.dueDays >= 0 && step.dueDays <= MAX_DUE_DAYS;
  return collectErrors({
    name: checkRequiredName(step.name),
    instructions: checkText(step.instructions),
    assigneeRole: !hasOneAssignee && 'role_or_user_required',
    dueDays: !hasValidDueDays && 'invalid_due_days',
    minAmount: checkMinAmount(step.minAmount, index),
  });
}

function checkSteps(steps) {
  if (steps.length === 0) return 'step_required';
  if (steps.length > MAX_TEMPLATE_STEP_COUNT) return 'too_many_steps';
  return checkUniqueIds(steps);
}

export function validateTemplate(template) {
  return [
    ...collectErrors({ name: checkRequiredName(template.name), steps: checkSteps(template.steps) }),
    ...template.steps.flatMap((step, index) =>
      prefixErrors(`steps.${index}`, validateTemplateStep(step, index)),
    ),
  ];
}

/** An empty `targetTypes` or `documentTypes` list means no limit. */
export function isTemplateApplicable(template, { targetType, documentType }) {
  const isAllowed = (values, value) => values.length === 0 || values.includes(value);
  return (
    template.active &&
    isAllowed(template.targetTypes, targetType) &&
    (targetType !== 'document' || isAllowed(template.documentTypes, documentType))
  );
}

export function getTemplateSearchValues(template) {
  return [template.name];
}
