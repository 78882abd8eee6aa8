import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';

/** The server finishes an import without the phone, but its result is then lost. */
export function useLeaveConfirmation(isImporting) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isImporting, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('imports.leave.title'),
      message: t('imports.leave.message'),
      confirmLabel: t('imports.leave.confirm'),
      cancelLabel: t('imports.leave.cancel'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
