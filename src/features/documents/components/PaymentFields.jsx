import { COMMON_CURRENCIES } from '@parafa/domain/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField } from '../../../components/form/AmountField';
import { DateField } from '../../../components/form/DateField';
import { FormSection } from '../../../components/form/FormSection';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';

export function PaymentFields({ control }) {
  const { t } = useTranslation();
  const currency = useWatch({ control, name: 'currency' });
  const currencyOptions = [...new Set([...COMMON_CURRENCIES, currency])].map(code => ({
    value: code,
    label: code,
  }));

  return (
    <FormSection title={t('documents.form.payment')}>
      <View className="flex-row gap-2.5">
        <View className="flex-[3]">
          <AmountField
            control={control}
            name="amountGross"
            label={t('documents.field.amountGross')}
            allowsNegative
          />
        </View>
        <View className="flex-[2]">
          <SelectField
            control={control}
            name="currency"
            label={t('documents.field.currency')}
            options={currencyOptions}
          />
        </View>
      </View>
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
