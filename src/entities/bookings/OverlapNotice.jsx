import { findNextFreePeriod } from '@parafa/domain/bookings';
import { useTranslation } from 'react-i18next';

import { findFreeAlternative } from './findFreeAlternative';
import { toDay } from '../../components/calendar/days';
import { Chip, ChipRow } from '../../components/Chip';
import { joinParts } from '../../components/joinParts';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';
import { isActiveResource, useResourceList } from '../resources/resourceList';
import { useUserNames } from '../users/useUserNames';

/** Names the conflict of a `useSlotForm`, and offers the next free time and a free resource. */
export function OverlapNotice({ slotForm }) {
  const { t } = useTranslation();
  const { formatTime, formatShortDate, formatPeriod } = useFormatters();
  const getUserName = useUserNames();
  const { records: resources } = useResourceList({ filter: isActiveResource });
  const { slot, resource, conflict, otherBookings: bookings, changeSlot } = slotForm;
  if (!conflict || !resource) return null;

  const isOnSlotDay = timestamp => toDay(timestamp) === toDay(slot.start);
  const formatMoment = timestamp =>
    isOnSlotDay(timestamp)
      ? formatTime(timestamp)
      : `${formatShortDate(timestamp)}, ${formatTime(timestamp)}`;
  const freePeriod = findNextFreePeriod(bookings, slot);
  const freeResource = findFreeAlternative({ resources, resource, bookings, period: slot });

  return (
    <>
      <Notice
        tone="danger"
        title={t('resources.overlap.title', {
          start: formatMoment(conflict.start),
          end: formatMoment(conflict.end),
        })}
        message={joinParts([conflict.purpose, getUserName(conflict.userId)])}
      />
      <ChipRow isWrapping>
        <Chip
          icon="time-outline"
          label={t('resources.overlap.move', {
            period: formatPeriod(freePeriod, { hasDate: !isOnSlotDay(freePeriod.start) }),
          })}
          onPress={() => changeSlot(freePeriod)}
        />
        {freeResource && (
          <Chip
            icon="swap-horizontal-outline"
            label={t('resources.overlap.switch', { name: freeResource.name })}
            onPress={() => changeSlot({ resourceId: freeResource.id })}
          />
        )}
      </ChipRow>
    </>
  );
}
