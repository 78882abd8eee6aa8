import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components/form/SelectField';
import { describeSteps } from '../templates/describeSteps';
import { useApplicableTemplates } from '../templates/useApplicableTemplates';

function toOption(template) {
  const subtitle = describeSteps(template.steps);
  return { value: template.id, label: template.name, subtitle };
}

/** A form field whose value is the id of an applicable template, or null. */
export function TemplateField({ targetType, documentType, isRequired = false, ...fieldProps }) {
  const { t } = useTranslation();
  const templates = useApplicableTemplates(targetType, documentType);
  const hasTemplates = templates.length > 0;

  return (
    <SelectField
      icon="git-branch-outline"
      options={templates.map(toOption)}
      placeholder={isRequired ? t('common.choose') : t('workflow.start.noWorkflow')}
      hint={hasTemplates ? undefined : t('workflow.start.noTemplates')}
      isClearable={!isRequired}
      isDisabled={!hasTemplates}
      {...fieldProps}
    />
  );
}
