import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSave } from './useSave';
import { useConfirm } from '../../components/sheet/ConfirmProvider';
import { showToast } from '../../components/toast/showToast';
import { buildDelete } from '../../sync/changes';

/**
 * Returns `deleteRecord(record, textKey)`, which asks first, queues the deletion of a record that
 * has a `name`, and closes the screen. `textKey` holds `title`, `message` and `done`.
 *
 * @param {() => void} [onBeforeClose]
 */
export function useDeleteRecord(entity, onBeforeClose) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSave();

  return async function deleteRecord(record, textKey) {
    const isConfirmed = await confirm({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`, { name: record.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!(await save({ label: record.name, changes: [buildDelete(entity, record)] }))) return;
    onBeforeClose?.();
    navigation.goBack();
    showToast({ message: t(`${textKey}.done`) });
  };
}
