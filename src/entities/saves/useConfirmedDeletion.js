import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSave } from './useSave';
import { useConfirm } from '../../components/sheet/ConfirmProvider';

/**
 * Returns a function that asks the `question`, queues the `request` and leaves the screen.
 *
 * @param {() => void} [allowLeave] From the screen's form, whose input goes with the record.
 */
export function useConfirmedDeletion(allowLeave) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSave();

  return async function deleteAfterConfirmation(question, request) {
    const isConfirmed = await confirm({
      confirmLabel: t('common.delete'),
      ...question,
      isDestructive: true,
    });
    if (!isConfirmed || !(await save(request))) return false;
    allowLeave?.();
    navigation.goBack();
    return true;
  };
}
