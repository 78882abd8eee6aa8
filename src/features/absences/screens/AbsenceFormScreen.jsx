import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/layout/FormScreen';
import { Notice } from '../../../components/Notice';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { AbsenceFields } from '../components/AbsenceFields';
import { AbsenceSummary } from '../components/AbsenceSummary';
import { useAbsenceForm } from '../hooks/useAbsenceForm';

function AbsenceForm({ subject }) {
  const { t } = useTranslation();
  const { control, saveAbsence, endAction, isSaving, errorMessage } = useAbsenceForm(subject);
  const actions = (
    <>
      {endAction && <Button variant="secondary" isDisabled={isSaving} {...endAction} />}
      <Button label={t('common.save')} isBusy={isSaving} onPress={saveAbsence} />
    </>
  );

  return (
    <FormScreen title={t('absences.title')} actions={actions}>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <AbsenceSummary user={subject.record} />
      <AbsenceFields control={control} user={subject.record} />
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
