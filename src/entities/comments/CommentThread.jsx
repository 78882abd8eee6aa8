import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';
import { CommentSheet } from './CommentSheet';
import { useComments } from './useComments';
import { DashedButton } from '../../components/DashedButton';
import { IconTile } from '../../components/IconTile';
import { ExpandableList } from '../../components/list/ExpandableList';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';

/** `label` is the target's name. */
export function CommentThread({ targetType, targetId, label }) {
  const { t } = useTranslation();
  const { comments, loadOlderComments } = useComments(targetType, targetId);
  const [sheet, setSheet] = useState({ name: null });
  const closeSheet = () => setSheet({ ...sheet, name: null });
  const openEditor = comment => setSheet({ name: 'editor', comment });
  const openMenu = comment => setSheet({ name: 'menu', comment });

  return (
    <View className="gap-3">
      <DashedButton label={t('comments.add')} onPress={() => openEditor()} />
      {comments.length === 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="chatbubbles-outline" tone="accent" />}
            title={t('comments.empty.title')}
            subtitle={t('comments.empty.message')}
          />
        </RowGroup>
      )}
      <ExpandableList
        items={comments}
        renderItem={comment => (
          <CommentRow key={comment.id} comment={comment} onOpenMenu={openMenu} />
        )}
        onLoadMore={loadOlderComments}
      />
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
