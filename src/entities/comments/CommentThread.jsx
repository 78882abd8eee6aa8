import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';
import { CommentSheet } from './CommentSheet';
import { useComments } from './useComments';
import { DashedButton } from '../../components/DashedButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { TextLink } from '../../components/TextLink';

/** The thread is inside its screen's scroll view, so it grows by pages and is not virtualised. */
const PAGE_SIZE = 20;

/** `label` is the target's name. */
export function CommentThread({ targetType, targetId, label }) {
  const { t } = useTranslation();
  const { comments, loadOlderComments } = useComments(targetType, targetId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [sheet, setSheet] = useState({ name: null });
  const closeSheet = () => setSheet({ ...sheet, name: null });
  const openEditor = comment => setSheet({ name: 'editor', comment });
  const openMenu = comment => setSheet({ name: 'menu', comment });

  function showOlderComments() {
    setVisibleCount(visibleCount + PAGE_SIZE);
    if (visibleCount + 2 * PAGE_SIZE >= comments.length) loadOlderComments();
  }

  return (
    <View className="gap-3">
      <DashedButton label={t('comments.add')} onPress={() => openEditor()} />
      <RowGroup>
        {comments.length === 0 && (
          <ListRow
            leading={<IconTile icon="chatbubbles-outline" tone="accent" />}
            title={t('comments.empty.title')}
            subtitle={t('comments.empty.message')}
          />
        )}
        {comments.slice(0, visibleCount).map(comment => (
          <CommentRow key={comment.id} comment={comment} onOpenMenu={openMenu} />
        ))}
        {comments.length > visibleCount && (
          <TextLink label={t('comments.showOlder')} onPress={showOlderComments} />
        )}
      </RowGroup>
      <CommentMenu
        isOpen={sheet.name === 'menu'}
        onClose={closeSheet}
        comment={sheet.comment}
        label={label}
        onEdit={() => openEditor(sheet.comment)}
      />
      <CommentSheet
        isOpen={sheet.name === 'editor'}
        onClose={closeSheet}
        comment={sheet.comment}
        target={{ targetType, targetId, label }}
      />
    </View>
  );
}
