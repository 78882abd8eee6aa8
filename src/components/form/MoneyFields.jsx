import { COMMON_CURRENCIES } from '@parafa/domain/money';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AmountField } from './AmountField';
import { SelectField } from './SelectField';

/** An `AmountField` beside the form's `currency`. `baseCurrency` is offered first. */
export function MoneyFields({
  currencyLabel,
  baseCurrency = COMMON_CURRENCIES[0],
  ...amountProps
}) {
  const { control, isDisabled } = amountProps;
  const currency = useWatch({ control, name: 'currency' });
  const options = [...new Set([baseCurrency, ...COMMON_CURRENCIES, currency])].map(code => ({
    value: code,
    label: code,
  }));

  return (
    <View className="flex-row gap-2.5">
      <View className="flex-[3]">
        <AmountField {...amountProps} />
      </View>
      <View className="flex-[2]">
        <SelectField
          control={control}
          name="currency"
          label={currencyLabel}
          options={options}
          isDisabled={isDisabled}
        />
      </View>
    </View>
  );
}
