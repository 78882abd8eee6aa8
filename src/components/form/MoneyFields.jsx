import { COMMON_CURRENCIES } from '@parafa/domain/money';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AmountField } from './AmountField';
import { SelectField } from './SelectField';

/** An `AmountField` beside the form's `currency`. */
export function MoneyFields({ currencyLabel, ...amountProps }) {
  const { control, isDisabled } = amountProps;
  const currency = useWatch({ control, name: 'currency' });
  const options = [...new Set([...COMMON_CURRENCIES, currency])].map(code => ({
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
