import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/layout/FormScreen';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { AbsenceFields } from '../components/AbsenceFields';
import { AbsenceSummary } from '../components/AbsenceSummary';
import { useAbsenceForm } from '../hooks/useAbsenceForm';

function AbsenceForm({ subject }) {
  const { t } = useTranslation();
  const { control, changeStartDate, saveAbsence, endAction, isSaving, errorMessage } =
    useAbsenceForm(subject);
  const actions = (
    <SaveActions errorMessage={errorMessage} isBusy={isSaving} onPress={saveAbsence}>
      {endAction && <Button variant="secondary" isDisabled={isSaving} {...endAction} />}
    </SaveActions>
  );

  return (
    <FormScreen title={t('absences.title')} actions={actions}>
      <AbsenceSummary user={subject.record} />
      <AbsenceFields control={control} user={subject.record} onChangeStartDate={changeStartDate} />
    </FormScreen>
  );
}

export function AbsenceFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="user" title={t('absences.title')}>
      {subject => <AbsenceForm subject={subject} />}
    </RecordFormLoader>
  );
}
