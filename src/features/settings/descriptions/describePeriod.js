/**
 * The time of the booking or event that `changes` are about, or null for any other record.
 *
 * @param {import('../../../entities/fields/fieldFormatters').FormatContext} context
 */
export function describePeriod([{ entity, entityId }], { formatters, findRecord }) {
  const record = ['booking', 'event'].includes(entity) && findRecord(entity, entityId);
  return record ? formatters.formatPeriod(record, { hasDate: true }) : null;
}
