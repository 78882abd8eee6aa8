import { OPPORTUNITY_FIELDS } from '@parafa/domain/opportunities';
import { pickFields } from '@parafa/domain/records';
import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { applyRunningProcess } from '../../../entities/opportunities/applyRunningProcess';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { selectRunningProcessByTargetId } from '../../../entities/processes/processSelectors';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { useLeaveToDetail } from '../../../entities/saves/useLeaveToDetail';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { useFormatters } from '../../../i18n/useFormatters';
import { CrmForm } from '../components/CrmForm';
import { OpportunityFields } from '../components/OpportunityFields';
import { prepareOpportunitySave } from '../crmSaves';
import { useConfirmStage } from '../hooks/useConfirmStage';
import { useSelectedCompany } from '../hooks/useSelectedCompany';

/** A new opportunity takes the route's `companyId`. */
function useOpportunityValues(record) {
  const { companyId = null } = useRoute().params ?? {};
  const { currency } = useOrganisation();
  const { formatAmountInput } = useFormatters();

  if (!record) {
    return { title: '', companyId, value: '', currency, stage: 'lead', expectedClose: null };
  }
  return { ...pickFields(record, OPPORTUNITY_FIELDS), value: formatAmountInput(record.value) };
}

function OpportunityForm({ subject }) {
  const { id, record } = subject;
  const recordForm = useRecordForm(subject, useOpportunityValues(record));
  const { form, submitForm } = recordForm;
  const company = useSelectedCompany(form.control);
  const runningProcess = useSelector(state => selectRunningProcessByTargetId(state).get(id));
  const leaveToDetail = useLeaveToDetail(subject);
  const confirmStage = useConfirmStage();

  async function saveOpportunity() {
    const prepareSave = (values, target) => prepareOpportunitySave(values, target, company);
    const isValid = prepareSave(form.getValues(), subject).errors.length === 0;
    if (isValid && !(await confirmStage(record?.stage, form.getValues('stage')))) return;
    await submitForm(prepareSave, leaveToDetail);
  }

  return (
    <CrmForm subject={subject} recordForm={recordForm} onSave={saveOpportunity}>
      <OpportunityFields
        control={form.control}
        opportunity={record && applyRunningProcess(record, runningProcess)}
      />
    </CrmForm>
  );
}

export function OpportunityFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="opportunity" title={t('crm.opportunity.edit')}>
      {subject => <OpportunityForm subject={subject} />}
    </RecordFormLoader>
  );
}
