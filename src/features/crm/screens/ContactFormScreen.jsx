import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { ContactFields } from '../components/ContactFields';
import { CrmForm } from '../components/CrmForm';
import { prepareContactSave } from '../crmSaves';
import { useSelectedCompany } from '../hooks/useSelectedCompany';

function toContactValues({ companyId = null, name = '', role, phone, email }) {
  return { companyId, name, role: role ?? '', phone: phone ?? '', email: email ?? '' };
}

/** A new contact takes the route's `companyId`. */
function ContactForm({ subject }) {
  const { companyId } = useRoute().params ?? {};
  const recordForm = useRecordForm(subject, toContactValues(subject.record ?? { companyId }));
  const company = useSelectedCompany(recordForm.form.control);

  function saveContact() {
    return recordForm.submitForm((values, target) => prepareContactSave(values, target, company));
  }

  return (
    <CrmForm subject={subject} recordForm={recordForm} onSave={saveContact}>
      <ContactFields form={recordForm.form} companyName={subject.record?.companyName} />
    </CrmForm>
  );
}

export function ContactFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="contact" title={t('crm.contact.edit')}>
      {subject => <ContactForm subject={subject} />}
    </RecordFormLoader>
  );
}
