import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toast/showToast';
import { useConfirmedDeletion } from '../../../entities/saves/useConfirmedDeletion';
import { buildDelete } from '../../../sync/changes';

export function useEventDeletion(event) {
  const { t } = useTranslation();
  const deleteAfterConfirmation = useConfirmedDeletion();
  const messageKey = event.resourceId ? 'messageWithBooking' : 'message';

  return async function deleteEvent() {
    const isDeleted = await deleteAfterConfirmation(
      {
        title: t('calendar.delete.title'),
        message: t(`calendar.delete.${messageKey}`, { title: event.title }),
        confirmLabel: t('calendar.delete.confirm'),
      },
      { label: event.title, changes: [buildDelete('event', event)] },
    );
    if (isDeleted) showToast({ message: t('calendar.toast.deleted') });
  };
}
