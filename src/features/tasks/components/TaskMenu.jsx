import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/sheet/ActionSheet';
import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { showToast } from '../../../components/toast/showToast';
import { useSave } from '../../../entities/saves/useSave';
import { buildDelete } from '../../../sync/changes';

export function TaskMenu({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSave();
  const [isOpen, setIsOpen] = useState(false);

  async function deleteTask() {
    const isConfirmed = await confirm({
      title: t('tasks.delete.title'),
      message: t('tasks.delete.message', { title: task.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await save({ label: task.title, changes: [buildDelete('task', task)] }))) {
      navigation.goBack();
      showToast({ message: t('tasks.toast.deleted') });
    }
  }

  const actions = [
    {
      icon: 'create-outline',
      title: t('common.edit'),
      onPress: () => navigation.navigate('TaskForm', { id: task.id }),
    },
    { icon: 'trash-outline', title: t('common.delete'), isDanger: true, onPress: deleteTask },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={task.title}
        actions={actions}
      />
    </>
  );
}
