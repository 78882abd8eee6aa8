import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { showToast } from '../../../components/toast/showToast';
import { useSave } from '../../../entities/saves/useSave';
import { buildDelete } from '../../../sync/changes';

export function useEventDeletion(event) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSave();

  return async function deleteEvent() {
    const isConfirmed = await confirm({
      title: t('calendar.delete.title'),
      message: t(
        event.resourceId ? 'calendar.delete.messageWithBooking' : 'calendar.delete.message',
        { title: event.title },
      ),
      confirmLabel: t('calendar.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!(await save({ label: event.title, changes: [buildDelete('event', event)] }))) return;
    navigation.goBack();
    showToast({ message: t('calendar.toast.deleted') });
  };
}
