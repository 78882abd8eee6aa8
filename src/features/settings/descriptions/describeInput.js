import { isBlank } from '@parafa/domain/validation';

import { FIELD_FORMATTERS } from '../../../entities/fields/fieldFormatters';

/** A mileage line's payload has these fields, but its form does not. */
const COMPUTED_MILEAGE_FIELDS = [
  'amountGross',
  'currency',
  'exchangeRate',
  'vatAmount',
  'paymentMethod',
];

function describeFields({ entity, op, action, payload, localFields }, context) {
  const { t } = context;
  const input = { ...localFields, ...payload };
  // Only in an edit does an empty value say something: the user cleared the field.
  const isEdit = op === 'update' && !action;
  const hiddenNames = input.kind === 'mileage' ? COMPUTED_MILEAGE_FIELDS : [];

  return Object.entries(FIELD_FORMATTERS[entity] ?? {})
    .filter(([name]) => !hiddenNames.includes(name))
    .filter(([name]) => input[name] !== undefined && (isEdit || !isBlank(input[name])))
    .map(([name, formatValue]) => {
      const value = isBlank(input[name])
        ? t('settings.input.cleared')
        : formatValue(input[name], context);
      const label = t(`fields.label.${name}`, { context: entity });
      return t('settings.input.field', { label, value });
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
