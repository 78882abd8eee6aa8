import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion } from './useConfirmedDeletion';
import { showToast } from '../../components/toast/showToast';
import { buildDelete } from '../../sync/changes';

/**
 * Returns `deleteRecord(record, textKey, name)`, which asks first, queues the deletion and closes
 * the screen. `textKey` holds `title`, `message` and `done`.
 *
 * @param {() => void} [allowLeave] From the screen's form, whose input goes with the record.
 */
export function useDeleteRecord(entity, allowLeave) {
  const { t } = useTranslation();
  const deleteAfterConfirmation = useConfirmedDeletion(allowLeave);

  return async function deleteRecord(record, textKey, name = record.name) {
    const isDeleted = await deleteAfterConfirmation(
      { title: t(`${textKey}.title`), message: t(`${textKey}.message`, { name }) },
      { label: name, changes: [buildDelete(entity, record)] },
    );
    if (isDeleted) showToast({ message: t(`${textKey}.done`) });
  };
}
