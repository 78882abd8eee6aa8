import { PRODUCT_KINDS } from '@parafa/domain/products';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { PRODUCT_KIND_APPEARANCE } from '../../../entities/products/productAppearance';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectRecords } from '../../../sync/overlay';
import { PriceFields } from '../components/PriceFields';
import { prepareProductSave, toProductValues } from '../productSaves';

function ProductForm({ subject }) {
  const { t } = useTranslation();
  const products = useSelector(state => selectRecords(state, 'product'));
  const recordValues = toProductValues(subject.record, useFormatters());
  const { form, submitForm, isSaving, errorMessage } = useRecordForm(subject, recordValues);
  const { control } = form;
  const kindOptions = PRODUCT_KINDS.map(kind => ({
    value: kind,
    label: t(`products.kind.${kind}`),
    icon: PRODUCT_KIND_APPEARANCE[kind].icon,
  }));
  const saveProduct = () =>
    submitForm((values, target) => prepareProductSave(values, target, products));

  return (
    <FormScreen
      title={subject.record ? t('products.form.editTitle') : t('products.form.newTitle')}
      actions={<SaveActions errorMessage={errorMessage} isBusy={isSaving} onPress={saveProduct} />}
    >
      <FormSection>
        <ChoiceField
          control={control}
          name="kind"
          label={t('products.field.kind')}
          options={kindOptions}
        />
        <TextField control={control} name="name" label={t('products.field.name')} />
        <View className="flex-row gap-2.5">
          <View className="flex-[3]">
            <TextField
              control={control}
              name="code"
              label={t('products.field.code')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </View>
          <View className="flex-[2]">
            <TextField
              control={control}
              name="unit"
              label={t('products.field.unit')}
              placeholder={t('products.form.unitPlaceholder')}
              autoCapitalize="none"
            />
          </View>
        </View>
      </FormSection>
      <PriceFields control={control} />
    </FormScreen>
  );
}

export function ProductFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="product" title={t('products.form.editTitle')}>
      {subject => <ProductForm subject={subject} />}
    </RecordFormLoader>
  );
}
