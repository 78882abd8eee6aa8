import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/form/TextField';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { prepareCategorySave } from '../catalogueSaves';
import { CatalogueForm } from '../components/CatalogueForm';
import { useCategoryList } from '../hooks/useCatalogue';

function CategoryForm({ subject }) {
  const { t } = useTranslation();
  const { records: categories } = useCategoryList();
  const { name = '', active = true } = subject.record ?? {};
  const recordForm = useRecordForm(subject, { name, active });

  return (
    <CatalogueForm
      title={subject.record ? t('expenses.categories.edit') : t('expenses.categories.add')}
      subject={subject}
      name={name}
      recordForm={recordForm}
      prepareSave={(values, target) => prepareCategorySave(values, target, categories)}
    >
      <TextField
        control={recordForm.form.control}
        name="name"
        label={t('expenses.categories.name')}
        placeholder={t('expenses.categories.placeholder')}
        hint={t('expenses.categories.hint')}
        autoFocus={!subject.record}
        returnKeyType="done"
      />
    </CatalogueForm>
  );
}

export function CategoryFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="expense_category" title={t('expenses.categories.edit')}>
      {subject => <CategoryForm subject={subject} />}
    </RecordFormLoader>
  );
}
