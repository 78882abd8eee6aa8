import { RESOURCE_KINDS } from '@parafa/domain/resources';

/** The sections of a `GroupedList`. */
export function groupByKind(t, resources) {
  return RESOURCE_KINDS.map(kind => ({
    key: kind,
    title: t(`resources.group.${kind}`),
    items: resources.filter(resource => resource.kind === kind),
  })).filter(section => section.items.length > 0);
}
