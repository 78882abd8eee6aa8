import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { SelectField } from '../../../components/form/SelectField';
import { NEW_CLAIM } from '../hooks/useLineForm';

/** Chooses the claim of a new line: one of `drafts`, or a new claim. */
export function ClaimField({ control, drafts }) {
  const { t } = useTranslation();
  const options = [
    ...drafts.map(draft => ({
      value: draft.id,
      label: draft.title,
      subtitle: t('expenses.lineCount', { count: draft.lines.length }),
    })),
    { value: NEW_CLAIM, label: t('expenses.line.newClaim') },
  ];
  return (
    <FormSection>
      <SelectField
        control={control}
        name="claimId"
        label={t('expenses.line.claim')}
        options={options}
      />
    </FormSection>
  );
}
