import { canChangeActivity } from '@parafa/domain/activities';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../components/joinParts';
import { PendingBadge } from '../../../components/PendingBadge';
import { TimelineItem } from '../../../components/Timeline';
import { useCachedRecord } from '../../../entities/records/useRecord';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';

export function ActivityEntry({ entry: { activity } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const contact = useCachedRecord('contact', activity.contactId);
  const canEdit = canChangeActivity(useCurrentUser(), activity);
  const { id, type, at, userId } = activity;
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
      onPress={canEdit ? () => navigation.navigate('ActivityForm', { id }) : undefined}
    />
  );
}
