import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion } from '../../../entities/saves/useConfirmedDeletion';
import { buildDelete } from '../../../sync/changes';

/** The server archives a resource that has been booked, and deletes any other. */
export function useResourceRemoval(resource, allowLeave) {
  const { t } = useTranslation();
  const deleteAfterConfirmation = useConfirmedDeletion(allowLeave);

  return function removeResource() {
    return deleteAfterConfirmation(
      {
        title: t('resources.remove.title', { name: resource.name }),
        message: t('resources.remove.message'),
        confirmLabel: t('resources.remove.confirm'),
      },
      { label: resource.name, changes: [buildDelete('resource', resource)] },
    );
  };
}
