import { getComparableAmount } from '@parafa/domain/thresholds';

import { buildCreate } from '../../sync/changes';

/**
 * `title` and `description` are for a process with no target. Any other takes its target's title,
 * and needs `baseCurrency`, the organisation's, for its thresholds.
 *
 * @returns {import('../../sync/queueTypes').Change}
 */
export function buildProcessStart({
  id,
  template,
  targetType,
  target,
  title,
  description,
  baseCurrency,
}) {
  const payload = { templateId: template.id, targetType };
  const comparableAmount = getComparableAmount(targetType, target, baseCurrency);
  const localFields = { template, title: title ?? target.title, comparableAmount };
  if (targetType === 'none') {
    return buildCreate('process', id, { ...payload, title, description }, { localFields });
  }
  return buildCreate(
    'process',
    id,
    { ...payload, targetId: target.id },
    { localFields, target: { entity: targetType, entityId: target.id } },
  );
}
