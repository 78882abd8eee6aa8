import { isBlank } from '@parafa/domain/validation';

import { FIELD_FORMATTERS } from '../../../entities/fields/fieldFormatters';

function describeFields({ entity, op, action, payload, localFields }, context) {
  const { t } = context;
  const input = { ...localFields, ...payload };
  // Only in an edit does an empty value say something: the user cleared the field.
  const isEdit = op === 'update' && !action;

  return Object.entries(FIELD_FORMATTERS[entity] ?? {})
    .filter(([name]) => input[name] !== undefined && (isEdit || !isBlank(input[name])))
    .map(([name, formatValue]) => {
      const value = isBlank(input[name])
        ? t('settings.input.cleared')
        : formatValue(input[name], context);
      return t('settings.input.field', { label: t(`fields.label.${name}`), value });
    });
}

/**
 * What the user entered in `changes`, as one line of text for each field.
 *
 * @param {import('../../../entities/fields/fieldFormatters').FormatContext} context
 */
export function describeInput(changes, context) {
  return [...new Set(changes.flatMap(change => describeFields(change, context)))];
}
