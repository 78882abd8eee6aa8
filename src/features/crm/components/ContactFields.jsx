import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { CompanyField } from '../../../entities/companies/CompanyField';

export function ContactFields({ form, companyName }) {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <FormSection>
        <TextField
          control={control}
          name="name"
          label={t('crm.field.contactName')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('role')}
        />
        <CompanyField
          control={control}
          name="companyId"
          label={t('crm.field.company')}
          fallbackName={companyName}
        />
        <TextField
          control={control}
          name="role"
          label={t('crm.field.role')}
          placeholder={t('crm.optional')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
      </FormSection>
      <FormSection>
        <TextField
          control={control}
          name="phone"
          label={t('crm.field.phone')}
          placeholder={t('crm.optional')}
          icon="call-outline"
          keyboardType="phone-pad"
        />
        <TextField
          control={control}
          name="email"
          label={t('crm.field.email')}
          placeholder={t('crm.optional')}
          icon="mail-outline"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FormSection>
    </>
  );
}
