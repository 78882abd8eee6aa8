import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { FormSection } from '../../../components/form/FormSection';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { useCategoryList } from '../hooks/useCatalogue';

/** Chips take one tap, but more than these would fill the screen. */
const MAX_CATEGORY_CHIP_COUNT = 12;

export function LineDetailFields({ control, savedCategoryId }) {
  const { t } = useTranslation();
  const categoryOptions = useCategoryList()
    .records.filter(category => category.active || category.id === savedCategoryId)
    .map(category => ({ value: category.id, label: category.name }));
  const CategoryField =
    categoryOptions.length > MAX_CATEGORY_CHIP_COUNT ? SelectField : ChoiceField;

  return (
    <FormSection>
      <CategoryField
        control={control}
        name="categoryId"
        label={t('expenses.line.category')}
        hint={categoryOptions.length === 0 && t('expenses.line.noCategories')}
        options={categoryOptions}
      />
      <DateField control={control} name="date" label={t('expenses.line.date')} />
      <TextField
        control={control}
        name="description"
        label={t('expenses.line.description')}
        returnKeyType="done"
      />
    </FormSection>
  );
}
