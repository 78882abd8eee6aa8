import { isBlank } from '@parafa/domain/validation';

import { FIELD_FORMATTERS } from './fieldFormatters';

function describeFields({ entity, op, action, payload = {} }, context) {
  const { t } = context;
  // Only in an edit does an empty value say something: the user cleared the field.
  const isEdit = op === 'update' && !action;

  return Object.entries(FIELD_FORMATTERS[entity] ?? {})
    .filter(([name]) => payload[name] !== undefined && (isEdit || !isBlank(payload[name])))
    .map(([name, formatValue]) => {
      const value = isBlank(payload[name])
        ? t('settings.input.cleared')
        : formatValue(payload[name], context);
      return t('settings.input.field', { label: t(`settings.fields.${name}`), value });
    });
}

/**
 * What the user entered in `changes`, as one line of text for each field.
 *
 * @param {import('./fieldFormatters').FormatContext} context
 */
export function describeInput(changes, context) {
  return [...new Set(changes.flatMap(change => describeFields(change, context)))];
}
