import { findConflictingBooking } from '@parafa/domain/bookings';

/** Another of `resources` of the same kind that is free in the period. One that is large enough comes first. */
export function findFreeAlternative({ resources, resource, bookings, period }) {
  const freeResources = resources.filter(
    ({ id, kind }) =>
      kind === resource.kind &&
      id !== resource.id &&
      !findConflictingBooking(bookings, { ...period, resourceId: id }),
  );
  return freeResources.find(({ capacity }) => capacity >= resource.capacity) ?? freeResources[0];
}
