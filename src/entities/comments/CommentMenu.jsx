import { useTranslation } from 'react-i18next';

import { buildCommentDeletion } from './commentSaves';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { useConfirm } from '../../components/sheet/ConfirmProvider';
import { useSave } from '../saves/useSave';

export function CommentMenu({ comment, label, onEdit, ...sheetProps }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const save = useSave();

  async function deleteComment() {
    const isConfirmed = await confirm({
      title: t('comments.deletion.title'),
      message: t('comments.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await save(buildCommentDeletion(comment, label));
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={t('comments.own')}
      actions={[
        { icon: 'create-outline', title: t('comments.edit'), onPress: onEdit },
        {
          icon: 'trash-outline',
          title: t('comments.delete'),
          isDanger: true,
          onPress: deleteComment,
        },
      ]}
    />
  );
}
