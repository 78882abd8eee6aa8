import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { useSave } from '../../../entities/saves/useSave';
import { buildDelete } from '../../../sync/changes';

/** The server archives a resource that has been booked, and deletes any other. */
export function useResourceRemoval(resource, onRemoved) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const save = useSave();

  return async function removeResource() {
    const isConfirmed = await confirm({
      title: t('resources.remove.title', { name: resource.name }),
      message: t('resources.remove.message'),
      confirmLabel: t('resources.remove.confirm'),
      isDestructive: true,
    });
    const request = { label: resource.name, changes: [buildDelete('resource', resource)] };
    if (isConfirmed && (await save(request))) onRemoved();
  };
}
