import { RESOURCE_KINDS } from '@parafa/domain/resources';

import { groupByKey } from '../../components/list/groupByKey';

/** The sections of a `GroupedList`. */
export function groupByKind(t, resources) {
  return groupByKey(RESOURCE_KINDS, resources, resource => resource.kind)
    .filter(section => section.items.length > 0)
    .map(section => ({ ...section, title: t(`resources.group.${section.key}`) }));
}
