import { Pressable } from 'react-native';

import { Badge } from '../../../components/Badge';
import { ChipRow } from '../../../components/Chip';

/** What belongs to the whole day rather than to an hour: long events and the tasks due. */
export function DayChips({ items }) {
  if (items.length === 0) return null;
  return (
    <ChipRow>
      {items.map(({ id, title, label = title, tone, icon = 'calendar-outline', onPress }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={label}
          onPress={onPress}
          className="min-h-11 justify-center active:opacity-60"
        >
          <Badge label={title} tone={tone} icon={icon} />
        </Pressable>
      ))}
    </ChipRow>
  );
}
