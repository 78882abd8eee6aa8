import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../../components/sheet/MenuButton';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';

export function TaskMenu({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord('task');

  const actions = [
    {
      icon: 'create-outline',
      title: t('common.edit'),
      onPress: () => navigation.navigate('TaskForm', { id: task.id }),
    },
    {
      icon: 'trash-outline',
      title: t('common.delete'),
      isDanger: true,
      onPress: () => deleteRecord(task, 'tasks.delete', task.title),
    },
  ];

  return <MenuButton title={task.title} actions={actions} />;
}
