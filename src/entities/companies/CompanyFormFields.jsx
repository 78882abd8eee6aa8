import { useTranslation } from 'react-i18next';

import { TaxIdHint } from './TaxIdHint';
import { TextField } from '../../components/form/TextField';

/** The fields of a form whose values come from `toCompanyValues`. */
export function CompanyFormFields({ form, companyId }) {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('companies.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('taxId')}
      />
      <TextField
        control={control}
        name="taxId"
        label={t('companies.fields.taxId')}
        placeholder={t('companies.taxIdPlaceholder')}
        keyboardType="number-pad"
      />
      <TaxIdHint control={control} companyId={companyId} />
      <TextField
        control={control}
        name="phone"
        label={t('companies.fields.phone')}
        placeholder={t('crm.optional')}
        keyboardType="phone-pad"
      />
      <TextField
        control={control}
        name="address"
        label={t('companies.fields.address')}
        placeholder={t('companies.addressPlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </>
  );
}
