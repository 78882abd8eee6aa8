import { buildCreate } from '../../sync/changes';

/**
 * `title` and `description` are for a process with no target. Any other takes its target's title.
 *
 * @returns {import('../../sync/queueTypes').Change}
 */
export function buildProcessStart({ id, template, targetType, target, title, description }) {
  const payload = { templateId: template.id, targetType };
  const localFields = { template, title: title ?? target.title };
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
