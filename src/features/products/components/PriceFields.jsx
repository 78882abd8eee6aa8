import { getGrossPrice, validatePrice } from '@parafa/domain/products';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField } from '../../../components/form/AmountField';
import { FormSection } from '../../../components/form/FormSection';
import { Text } from '../../../components/Text';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { useFormatters } from '../../../i18n/useFormatters';
import { parsePrice } from '../productSaves';

export function PriceFields({ control }) {
  const { t } = useTranslation();
  const { currency } = useOrganisation();
  const { formatMoney } = useFormatters();
  const price = parsePrice(useWatch({ control }));
  const isValid = validatePrice(price).length === 0;

  return (
    <FormSection title={t('products.form.price')}>
      <View className="flex-row flex-wrap gap-2.5">
        <View className="grow-[3] basis-44">
          <AmountField
            control={control}
            name="netPrice"
            label={t('products.field.netPrice')}
            currency={currency}
          />
        </View>
        <View className="grow-[2] basis-28">
          <AmountField
            control={control}
            name="vatRate"
            label={t('products.field.vatRate')}
            currency="%"
          />
        </View>
      </View>
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text color="muted">{t('products.field.grossPrice')}</Text>
        <Text variant="heading" isTabular>
          {isValid ? formatMoney(getGrossPrice(price), currency) : '—'}
        </Text>
      </View>
    </FormSection>
  );
}
