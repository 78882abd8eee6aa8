import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormScreen } from '../../../components/layout/FormScreen';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useLeaveToDetail } from '../../../entities/saves/useLeaveToDetail';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectRecords } from '../../../sync/overlay';
import { PriceFields } from '../components/PriceFields';
import { ProductFields } from '../components/ProductFields';
import { prepareProductSave, toProductValues } from '../productSaves';

function ProductForm({ subject }) {
  const { t } = useTranslation();
  const products = useSelector(state => selectRecords(state, 'product'));
  const recordValues = toProductValues(subject.record, useFormatters());
  const { form, submitForm, isSaving, errorMessage } = useRecordForm(subject, recordValues);
  const leaveToDetail = useLeaveToDetail(subject);
  const saveProduct = () =>
    submitForm((values, target) => prepareProductSave(values, target, products), leaveToDetail);

  return (
    <FormScreen
      title={subject.record ? t('products.form.editTitle') : t('products.form.newTitle')}
      actions={<SaveActions errorMessage={errorMessage} isBusy={isSaving} onPress={saveProduct} />}
    >
      <ProductFields form={form} />
      <PriceFields control={form.control} />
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
