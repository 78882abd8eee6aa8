import { calculateVatAmount, PAYMENT_METHODS, VAT_PERCENTAGES } from '@parafa/domain/claimLines';
import { normalizeAmountInput } from '@parafa/domain/money';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../../components/form/AmountField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormSection } from '../../../components/form/FormSection';
import { MoneyFields } from '../../../components/form/MoneyFields';
import { RadioChips } from '../../../components/RadioChips';
import { useFormatters } from '../../../i18n/useFormatters';

/** A chosen percentage recalculates the VAT when the gross amount changes, until the user types their own. */
function useVatPercentage(form) {
  const { formatAmountInput } = useFormatters();

  function updateVatAmount() {
    const { amountGross, vatPercentage } = form.getValues();
    if (vatPercentage === null) return;
    form.setValue(
      'vatAmount',
      formatAmountInput(calculateVatAmount(normalizeAmountInput(amountGross), vatPercentage)),
    );
    form.clearErrors('vatAmount');
  }

  function setPercentage(percentage) {
    form.setValue('vatPercentage', percentage, { shouldDirty: true });
    updateVatAmount();
  }

  return { updateVatAmount, setPercentage };
}

/** An exchange rate belongs to one currency, and would convert any other at a wrong value. */
function useExchangeRateReset(form, currency) {
  const previousCurrencyRef = useRef(currency);
  useEffect(() => {
    if (currency !== previousCurrencyRef.current) form.setValue('exchangeRate', '');
    previousCurrencyRef.current = currency;
  }, [form, currency]);
}

function VatFields({ control, currency, onPercentageChange }) {
  const { t } = useTranslation();
  const selectedPercentage = useWatch({ control, name: 'vatPercentage' });
  return (
    <>
      <AmountField
        control={control}
        name="vatAmount"
        label={t('expenses.line.vatAmount')}
        currency={currency}
        rules={{ onChange: () => onPercentageChange(null) }}
      />
      <RadioChips
        label={t('products.field.vatRate')}
        options={VAT_PERCENTAGES.map(percentage => ({
          value: percentage,
          label: t('expenses.line.vatChip', { percentage }),
        }))}
        value={selectedPercentage}
        onChange={onPercentageChange}
        isWrapping
      />
    </>
  );
}

export function PurchaseFields({ form, baseCurrency }) {
  const { t } = useTranslation();
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  useExchangeRateReset(form, currency);
  const { updateVatAmount, setPercentage } = useVatPercentage(form);
  const paymentOptions = PAYMENT_METHODS.map(value => ({
    value,
    label: t(`expenses.paymentMethod.${value}`),
  }));

  return (
    <FormSection>
      <MoneyFields
        control={control}
        name="amountGross"
        label={t('expenses.line.amountGross')}
        currencyLabel={t('expenses.line.currency')}
        baseCurrency={baseCurrency}
        rules={{ onChange: updateVatAmount }}
      />
      {currency !== baseCurrency && (
        <AmountField
          control={control}
          name="exchangeRate"
          label={t('expenses.line.exchangeRate')}
          hint={t('expenses.line.exchangeRateHint', { currency, baseCurrency })}
          currency={baseCurrency}
        />
      )}
      <VatFields control={control} currency={currency} onPercentageChange={setPercentage} />
      <ChoiceField
        control={control}
        name="paymentMethod"
        label={t('expenses.line.paymentMethod')}
        options={paymentOptions}
      />
    </FormSection>
  );
}
