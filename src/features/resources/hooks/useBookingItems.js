import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useUserNames } from '../../../entities/users/useUserNames';

/** A resource's bookings as `GridItem`s, with the user's own highlighted. */
export function useBookingItems(bookings, resourceId) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getUserName = useUserNames();

  return bookings
    .filter(booking => booking.resourceId === resourceId)
    .map(booking => {
      const [title, name] = [booking.purpose, getUserName(booking.userId)].filter(Boolean);
      if (booking.isPending) {
        return { ...booking, title, subtitle: t('resources.awaiting'), tone: 'warning' };
      }
      return {
        ...booking,
        title,
        subtitle: name,
        tone: booking.userId === user.id ? 'info' : 'neutral',
      };
    });
}
