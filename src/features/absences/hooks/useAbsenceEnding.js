import { isAbsent } from '@parafa/domain/absences';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { showToast } from '../../../components/toast/showToast';
import { useSave } from '../../../entities/saves/useSave';
import { buildAbsenceEnd } from '../absenceSaves';

/** The action that ends a current absence or cancels a planned one, or null if `user` has neither. */
export function useAbsenceEnding(user, allowLeave) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSave();
  const textKey = isAbsent(user) ? 'absences.end' : 'absences.cancel';

  async function endAbsence() {
    const isConfirmed = await confirm({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.confirm`),
      cancelLabel: t('absences.keep'),
    });
    if (!isConfirmed || !(await save(buildAbsenceEnd(user)))) return;
    allowLeave();
    navigation.goBack();
    showToast({ message: t('absences.ended') });
  }

  return user.absence && { label: t(`${textKey}.action`), onPress: endAbsence };
}
