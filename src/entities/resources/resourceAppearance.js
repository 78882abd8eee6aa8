import { joinParts } from '../../components/joinParts';

export const KIND_APPEARANCE = {
  room: { icon: 'business-outline', tone: 'info' },
  vehicle: { icon: 'car-outline', tone: 'success' },
  equipment: { icon: 'construct-outline', tone: 'warning' },
};

/** Such as "Room · 12 seats". */
export function describeResource(t, { kind, capacity }) {
  const capacityKey = kind === 'equipment' ? 'resources.capacityOf' : 'resources.seatCount';
  return joinParts([t(`resources.kind.${kind}`), capacity && t(capacityKey, { count: capacity })]);
}
