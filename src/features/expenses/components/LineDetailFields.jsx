import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { FormSection } from '../../../components/form/FormSection';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { useCategoryList } from '../hooks/useCatalogue';
import { NEW_CLAIM } from '../hooks/useLineForm';

/** Chips take one tap, but more than these would fill the screen. */
const MAX_CATEGORY_CHIP_COUNT = 12;

/** `drafts` are the claims to choose from. It is empty when the line's claim is given. */
export function LineDetailFields({ control, savedCategoryId, drafts }) {
  const { t } = useTranslation();
  const categoryOptions = useCategoryList()
    .records.filter(category => category.active || category.id === savedCategoryId)
    .map(category => ({ value: category.id, label: category.name }));
  const CategoryField =
    categoryOptions.length > MAX_CATEGORY_CHIP_COUNT ? SelectField : ChoiceField;
  const claimOptions = [
    ...drafts.map(draft => ({
      value: draft.id,
      label: draft.title,
      subtitle: t('expenses.lineCount', { count: draft.lines.length }),
    })),
    { value: NEW_CLAIM, label: t('expenses.line.newClaim') },
  ];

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
      <TextField control={control} name="description" label={t('expenses.line.description')} />
      {drafts.length > 0 && (
        <SelectField
          control={control}
          name="claimId"
          label={t('expenses.line.claim')}
          options={claimOptions}
        />
      )}
    </FormSection>
  );
}
