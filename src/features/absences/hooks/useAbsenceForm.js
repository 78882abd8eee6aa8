import { ABSENCE_FIELDS } from '@parafa/domain/absences';
import { pickFields } from '@parafa/domain/records';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAbsenceEnding } from './useAbsenceEnding';
import { showToast } from '../../../components/toast/showToast';
import { useToday } from '../../../entities/records/useToday';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { selectActiveUsers } from '../../../entities/users/selectActiveUsers';
import { prepareAbsenceSave } from '../absenceSaves';

/** @param {import('../../../entities/saves/RecordFormLoader').FormSubject} subject Its record is the user. */
export function useAbsenceForm(subject) {
  const { t } = useTranslation();
  const { record: user } = subject;
  const navigation = useNavigation();
  const activeUsers = useSelector(selectActiveUsers);
  const today = useToday();
  const { form, submitForm, allowLeave, isSaving, errorMessage } = useRecordForm(subject, {
    substituteId: null,
    startDate: today,
    endDate: today,
    ...pickFields(user.absence ?? {}, ABSENCE_FIELDS),
  });
  const endAction = useAbsenceEnding(user, allowLeave);

  function changeStartDate(startDate) {
    const options = { shouldDirty: true };
    form.setValue('startDate', startDate, options);
    if (form.getValues('endDate') < startDate) form.setValue('endDate', startDate, options);
    form.clearErrors(['startDate', 'endDate']);
  }

  function handleSaved() {
    navigation.goBack();
    showToast({ message: t('absences.saved') });
  }

  const saveAbsence = () =>
    submitForm(values => prepareAbsenceSave(values, { user, activeUsers, today }), handleSaved);

  return { control: form.control, changeStartDate, saveAbsence, endAction, isSaving, errorMessage };
}
