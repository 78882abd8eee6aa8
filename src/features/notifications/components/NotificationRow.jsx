import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { joinParts } from '../../../components/joinParts';
import { RowFrame } from '../../../components/list/RowFrame';
import { Text } from '../../../components/Text';
import { useMarkRead } from '../../../entities/notifications/useMarkRead';
import { getRecordRoute } from '../../../entities/records/recordRoutes';
import { useCachedRecord } from '../../../entities/records/useRecord';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';
import { NOTIFICATION_APPEARANCE } from '../notificationAppearance';

const COMMENT_KINDS = ['comment', 'mention'];

export function NotificationRow({ notification }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const markRead = useMarkRead();
  const { kind, actorId, targetType, targetId, createdAt, isUnread } = notification;
  // The cached record includes a rename that is still queued.
  const title = useCachedRecord(targetType, targetId)?.title ?? notification.targetTitle;
  const heading = t(`notifications.kind.${kind}`);
  const time = formatRelativeDateTime(createdAt, { isSentenceStart: !actorId });
  const origin = actorId ? joinParts([getUserName(actorId), time]) : time;
  const labelParts = [isUnread && t('notifications.unreadItem'), heading, title, origin];

  async function openRecord() {
    if (isUnread) await markRead([notification]);
    const [routeName, params] = getRecordRoute(targetType, targetId);
    const segment = COMMENT_KINDS.includes(kind) ? 'comments' : undefined;
    navigation.navigate(routeName, { ...params, segment });
  }

  return (
    <RowFrame onPress={openRecord} aria-label={labelParts.filter(Boolean).join(', ')}>
      <View className="self-start">
        <IconTile {...NOTIFICATION_APPEARANCE[kind]} />
      </View>
      <View className="flex-1 gap-px">
        <Text variant={isUnread ? 'bodyStrong' : 'body'}>{heading}</Text>
        <Text variant="small" color={isUnread ? 'text' : 'muted'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="muted">
          {origin}
        </Text>
      </View>
      <View className={`h-2.5 w-2.5 rounded-full ${isUnread ? 'bg-accent' : ''}`} />
    </RowFrame>
  );
}
