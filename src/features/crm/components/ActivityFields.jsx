import { ACTIVITY_TYPES } from '@parafa/domain/activities';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormSection } from '../../../components/form/FormSection';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { CompanyField } from '../../../entities/companies/CompanyField';
import { CONTACT_LIST } from '../../../entities/contacts/contactList';
import { useLinkedRecords } from '../hooks/useLinkedRecords';

function ContactField({ control }) {
  const { t } = useTranslation();
  const companyId = useWatch({ control, name: 'companyId' });
  const { records } = useLinkedRecords(CONTACT_LIST, 'companyId', companyId);

  if (records.length === 0) return null;
  return (
    <SelectField
      control={control}
      name="contactId"
      label={t('crm.contact.title')}
      placeholder={t('crm.optional')}
      options={records.map(({ id, name, role }) => ({ value: id, label: name, subtitle: role }))}
      isClearable
    />
  );
}

export function ActivityFields({ form, isBodyFocused }) {
  const { t } = useTranslation();
  const { control } = form;
  const typeOptions = ACTIVITY_TYPES.map(type => ({
    value: type,
    label: t(`crm.activity.type.${type}`),
  }));

  function handleCompanyChange() {
    form.setValue('contactId', null);
    form.setFocus('body');
  }

  return (
    <>
      <FormSection>
        <ChoiceField
          control={control}
          name="type"
          label={t('crm.field.type')}
          options={typeOptions}
        />
        <CompanyField
          control={control}
          name="companyId"
          label={t('crm.field.company')}
          onChange={handleCompanyChange}
        />
        <TextField
          control={control}
          name="body"
          label={t('crm.field.body')}
          placeholder={t('crm.activity.bodyPlaceholder')}
          autoFocus={isBodyFocused}
          multiline
        />
      </FormSection>
      <FormSection>
        <ContactField control={control} />
        <DateTimeField control={control} name="at" label={t('crm.field.at')} />
      </FormSection>
    </>
  );
}
