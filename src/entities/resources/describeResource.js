import { joinParts } from '../../components/joinParts';

function describeCapacity(t, { kind, capacity }) {
  const capacityKey = kind === 'equipment' ? 'resources.capacityOf' : 'resources.seatCount';
  return capacity ? t(capacityKey, { count: capacity }) : null;
}

/** Such as "Room · 12 seats". With `isKindOptional`, the kind shows only if there is no capacity. */
export function describeResource(t, resource, { isKindOptional = false } = {}) {
  const kind = t(`resources.kind.${resource.kind}`);
  const capacity = describeCapacity(t, resource);
  return isKindOptional ? (capacity ?? kind) : joinParts([kind, capacity]);
}
