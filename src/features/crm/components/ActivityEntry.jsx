import { canChangeActivity } from '@parafa/domain/activities';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../components/joinParts';
import { PendingBadge } from '../../../components/PendingBadge';
import { TimelineItem } from '../../../components/Timeline';
import { useCachedRecord } from '../../../entities/records/useRecord';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';

/** Its author opens its form. Anyone else opens its contact, unless that is the current screen. */
function useActivityRoute(activity) {
  const user = useCurrentUser();
  const { params } = useRoute();
  const { id, contactId } = activity;
  if (canChangeActivity(user, activity)) return ['ActivityForm', { id }];
  return contactId && contactId !== params.id ? ['ContactDetail', { id: contactId }] : undefined;
}

export function ActivityEntry({ entry: { activity } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const contact = useCachedRecord('contact', activity.contactId);
  const route = useActivityRoute(activity);
  const { type, at, userId } = activity;
  const subtitleParts = [
    formatRelativeDateTime(at, { isSentenceStart: true }),
    getUserName(userId, { isSelfYou: true }),
  ];

  return (
    <TimelineItem
      {...ACTIVITY_APPEARANCE[type]}
      title={
        contact
          ? t(`crm.activity.withContact.${type}`, { name: contact.name })
          : t(`crm.activity.type.${type}`)
      }
      subtitle={joinParts(subtitleParts)}
      note={activity.body}
      trailing={activity.isPending && <PendingBadge />}
      onPress={route && (() => navigation.navigate(...route))}
    />
  );
}
