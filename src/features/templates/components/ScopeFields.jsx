import { TARGET_TYPES } from '@parafa/domain/templates';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { SelectField } from '../../../components/form/SelectField';
import { SwitchField } from '../../../components/form/SwitchField';
import { useTypeOptions } from '../../../entities/documents/useTypeOptions';

export function ScopeFields({ control }) {
  const { t } = useTranslation();
  const documentTypeOptions = useTypeOptions();
  const targetTypes = useWatch({ control, name: 'targetTypes' });
  const isForDocuments = targetTypes.length === 0 || targetTypes.includes('document');

  return (
    <FormSection title={t('templates.form.scope')}>
      <SelectField
        control={control}
        name="targetTypes"
        label={t('templates.field.targetTypes')}
        placeholder={t('templates.form.anyTarget')}
        options={TARGET_TYPES.map(value => ({ value, label: t(`templates.targetType.${value}`) }))}
        isMultiple
      />
      {isForDocuments && (
        <SelectField
          control={control}
          name="documentTypes"
          label={t('templates.field.documentTypes')}
          placeholder={t('templates.form.anyDocumentType')}
          options={documentTypeOptions}
          isMultiple
        />
      )}
      <SwitchField
        control={control}
        name="active"
        label={t('templates.field.active')}
        hint={t('templates.form.activeHint')}
      />
    </FormSection>
  );
}
