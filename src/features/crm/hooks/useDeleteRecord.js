import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { useSave } from '../../../entities/saves/useSave';
import { buildDelete } from '../../../sync/changes';

/** Returns a function that asks, deletes the record and leaves its screen. */
export function useDeleteRecord(entity, { onBeforeLeave } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSave();

  return async function deleteRecord(record, label) {
    const isConfirmed = await confirm({
      title: t(`crm.${entity}.deleteTitle`),
      message: t(`crm.${entity}.deleteMessage`, { label }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await save({ label, changes: [buildDelete(entity, record)] }))) return;
    onBeforeLeave?.();
    navigation.goBack();
  };
}
