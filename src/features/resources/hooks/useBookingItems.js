import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useUserNames } from '../../../entities/users/useUserNames';

/** A resource's bookings as `GridItem`s, with the user's own highlighted. */
export function useBookingItems(bookings, resourceId) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getUserName = useUserNames();

  function toGridItem(booking) {
    const userName = getUserName(booking.userId);
    const title = booking.purpose || userName;
    if (booking.isPending) {
      return { ...booking, title, subtitle: t('resources.awaiting'), tone: 'warning' };
    }
    return {
      ...booking,
      title,
      subtitle: booking.purpose ? userName : undefined,
      tone: booking.userId === user.id ? 'info' : 'neutral',
    };
  }

  return bookings.filter(booking => booking.resourceId === resourceId).map(toGridItem);
}
