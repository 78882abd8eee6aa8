import { canChangeComment } from '@parafa/domain/comments';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CommentBody } from './CommentBody';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { PendingBadge } from '../../components/PendingBadge';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentUser } from '../users/useCurrentUser';
import { useUserNames } from '../users/useUserNames';

export function CommentRow({ comment, onOpenMenu }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const user = useCurrentUser();

  return (
    <View className="gap-2 px-3.5 py-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={getUserName(comment.authorId)} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View accessible className="shrink">
            <Text variant="bodyStrong">{getUserName(comment.authorId, { isSelfYou: true })}</Text>
            <Text variant="small" color="muted">
              {formatRelativeDateTime(comment.createdAt, { isSentenceStart: true })}
            </Text>
          </View>
          {comment.isPending && <PendingBadge />}
        </View>
        {canChangeComment(user, comment) && (
          <View className="-mx-2">
            <IconButton
              icon="ellipsis-horizontal"
              color="muted"
              label={t('comments.menu')}
              onPress={() => onOpenMenu(comment)}
              isPlain
            />
          </View>
        )}
      </View>
      <CommentBody comment={comment} />
    </View>
  );
}
