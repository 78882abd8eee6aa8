import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMyEvents } from '../../../entities/events/eventList';
import { KIND_APPEARANCE } from '../../../entities/resources/resourceAppearance';
import { useResourceList } from '../../../entities/resources/resourceList';

/** The user's events in a period as `GridItem`s, each in the tone of its resource's kind. */
export function useEventItems(period) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records: events, status, refresh } = useMyEvents(period);
  const { records: resources } = useResourceList();

  const items = events.map(event => {
    const resource = resources.find(({ id }) => id === event.resourceId);
    return {
      ...event,
      subtitle: resource && event.isPending ? t('resources.awaiting') : resource?.name,
      tone: resource ? KIND_APPEARANCE[resource.kind].tone : 'accent',
      onPress: () => navigation.navigate('EventDetail', { id: event.id }),
    };
  });
  return { items, status, refresh };
}
