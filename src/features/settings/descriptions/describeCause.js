import { FIELD_FORMATTERS } from '../../../entities/fields/fieldFormatters';
import { describeProblem } from '../../../entities/saves/describeFailure';

function describeOtherWriter(changedBy, userId, { t, findRecord }) {
  if (changedBy === userId) return t('settings.failed.changedOnOtherDevice');
  const name = findRecord('user', changedBy)?.displayName ?? t('users.unknown');
  return t('settings.failed.changedBy', { name });
}

/** The status shows what the other write decided, such as that a claim is already paid. */
function describeLostCommand({ entity, entityId }, context) {
  const { t, findRecord } = context;
  const record = findRecord(entity, entityId);
  const formatStatus = FIELD_FORMATTERS[entity]?.status;
  return record && formatStatus
    ? t('settings.failed.currentStatus', { status: formatStatus(record.status, context) })
    : t('settings.failed.commandLost');
}

/**
 * Why a save of the user `userId` failed. A field error names its field, because no form shows it.
 *
 * @param {import('../../../entities/fields/fieldFormatters').FormatContext} context
 */
export function describeCause({ changes, problem, userId }, context) {
  const { t } = context;
  if (problem.changedBy) {
    const writer = describeOtherWriter(problem.changedBy, userId, context);
    const [firstChange] = changes;
    return firstChange.action ? `${writer} ${describeLostCommand(firstChange, context)}` : writer;
  }

  const message = describeProblem(t, problem);
  const fieldName = problem.errors?.[0]?.field;
  const hasLabel = changes.some(({ entity }) => FIELD_FORMATTERS[entity]?.[fieldName]);
  return hasLabel
    ? t('settings.input.field', { label: t(`fields.label.${fieldName}`), value: message })
    : message;
}
