import { PRODUCT_KINDS } from '@parafa/domain/products';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { PRODUCT_KIND_APPEARANCE } from '../../../entities/products/productAppearance';

export function ProductFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const kindOptions = PRODUCT_KINDS.map(kind => ({
    value: kind,
    label: t(`products.kind.${kind}`),
    icon: PRODUCT_KIND_APPEARANCE[kind].icon,
  }));

  return (
    <FormSection>
      <ChoiceField
        control={control}
        name="kind"
        label={t('products.field.kind')}
        options={kindOptions}
      />
      <TextField
        control={control}
        name="name"
        label={t('products.field.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <View className="flex-row gap-2.5">
        <View className="flex-[3]">
          <TextField
            control={control}
            name="code"
            label={t('products.field.code')}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('unit')}
          />
        </View>
        <View className="flex-[2]">
          <TextField
            control={control}
            name="unit"
            label={t('products.field.unit')}
            placeholder={t('products.form.unitPlaceholder')}
            autoCapitalize="none"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('netPrice')}
          />
        </View>
      </View>
    </FormSection>
  );
}
