import { ABSENCE_FIELDS, isAbsent } from '@parafa/domain/absences';
import { pickFields } from '@parafa/domain/records';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { showToast } from '../../../components/toast/showToast';
import { useToday } from '../../../entities/records/useToday';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { useSave } from '../../../entities/saves/useSave';
import { selectActiveUsers } from '../../../entities/users/selectActiveUsers';
import { buildAbsenceEnd, prepareAbsenceSave } from '../absenceSaves';

/** @param {import('../../../entities/saves/RecordFormLoader').FormSubject} subject Its record is the user. */
export function useAbsenceForm(subject) {
  const { t } = useTranslation();
  const { record: user } = subject;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSave();
  const activeUsers = useSelector(selectActiveUsers);
  const today = useToday();
  const { form, submitForm, allowLeave, isSaving, errorMessage } = useRecordForm(subject, {
    substituteId: null,
    startDate: today,
    endDate: today,
    ...pickFields(user.absence ?? {}, ABSENCE_FIELDS),
  });
  const endKey = isAbsent(user) ? 'absences.end' : 'absences.cancel';

  function closeWithToast(message) {
    navigation.goBack();
    showToast({ message });
  }

  function saveAbsence() {
    return submitForm(
      values => prepareAbsenceSave(values, { user, activeUsers, today }),
      () => closeWithToast(t('absences.saved')),
    );
  }

  async function endAbsence() {
    const isConfirmed = await confirm({
      title: t(`${endKey}.title`),
      message: t(`${endKey}.message`),
      confirmLabel: t(`${endKey}.confirm`),
      cancelLabel: t('absences.keep'),
    });
    if (!isConfirmed || !(await save(buildAbsenceEnd(user)))) return;
    allowLeave();
    closeWithToast(t('absences.ended'));
  }

  return {
    control: form.control,
    saveAbsence,
    endAction: user.absence && { label: t(`${endKey}.action`), onPress: endAbsence },
    isSaving,
    errorMessage,
  };
}
