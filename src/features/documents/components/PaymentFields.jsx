import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/form/DateField';
import { FormSection } from '../../../components/form/FormSection';
import { MoneyFields } from '../../../components/form/MoneyFields';
import { TextField } from '../../../components/form/TextField';

export function PaymentFields({ control }) {
  const { t } = useTranslation();

  return (
    <FormSection title={t('documents.form.payment')}>
      <MoneyFields
        control={control}
        name="amountGross"
        label={t('documents.field.amountGross')}
        currencyLabel={t('documents.field.currency')}
        canBeNegative
      />
      <DateField
        control={control}
        name="dueDate"
        label={t('documents.field.dueDate')}
        placeholder={t('documents.form.optional')}
        isClearable
      />
      <TextField
        control={control}
        name="externalNumber"
        label={t('documents.field.externalNumber')}
        placeholder={t('documents.form.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSection>
  );
}
