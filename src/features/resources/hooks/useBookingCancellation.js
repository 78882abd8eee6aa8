import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { showToast } from '../../../components/toast/showToast';
import { useSave } from '../../../entities/saves/useSave';
import { useFormatters } from '../../../i18n/useFormatters';
import { buildCommand } from '../../../sync/changes';

export function useBookingCancellation(booking, resourceName) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const confirm = useConfirm();
  const save = useSave();

  return async function cancelBooking() {
    const isConfirmed = await confirm({
      title: t('resources.cancel.title'),
      message: t('resources.cancel.message', {
        name: resourceName,
        period: formatPeriod(booking, { hasDate: true }),
      }),
      confirmLabel: t('resources.cancel.confirm'),
      cancelLabel: t('resources.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const changes = [buildCommand('booking', booking, 'cancel')];
    if (await save({ label: resourceName, changes })) {
      showToast({ message: t('resources.toast.cancelled') });
    }
  };
}
