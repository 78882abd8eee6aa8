import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { CompanyFormFields } from '../../../entities/companies/CompanyFormFields';
import { prepareCompanySave, toCompanyValues } from '../../../entities/companies/companySaves';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { useLeaveToDetail } from '../../../entities/saves/useLeaveToDetail';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { CrmForm } from '../components/CrmForm';

function CompanyForm({ subject }) {
  const leaveToDetail = useLeaveToDetail(subject);
  const recordForm = useRecordForm(subject, toCompanyValues(subject.record ?? {}));

  return (
    <CrmForm
      subject={subject}
      recordForm={recordForm}
      onSave={() => recordForm.submitForm(prepareCompanySave, leaveToDetail)}
    >
      <FormSection>
        <CompanyFormFields form={recordForm.form} companyId={subject.id} />
      </FormSection>
    </CrmForm>
  );
}

export function CompanyFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="company" title={t('crm.company.edit')}>
      {subject => <CompanyForm subject={subject} />}
    </RecordFormLoader>
  );
}
