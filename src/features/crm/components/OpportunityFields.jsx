import { isInWorkflow, isStageFinal, STAGES } from '@parafa/domain/opportunities';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { FormSection } from '../../../components/form/FormSection';
import { MoneyFields } from '../../../components/form/MoneyFields';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { CompanyField } from '../../../entities/companies/CompanyField';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';

/** `opportunity` is absent for a new one. */
export function OpportunityFields({ control, opportunity }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const areTermsLocked = opportunity !== undefined && isInWorkflow(opportunity);
  const isStageLocked = opportunity !== undefined && isStageFinal(user, opportunity);

  return (
    <>
      {areTermsLocked && (
        <Notice tone="info" icon="lock-closed-outline" message={t('crm.opportunity.termsLocked')} />
      )}
      {opportunity?.approvalStatus === 'approved' && (
        <Notice tone="warning" message={t('crm.opportunity.approvalHint')} />
      )}
      <FormSection>
        <TextField
          control={control}
          name="title"
          label={t('crm.field.title')}
          placeholder={t('crm.opportunity.titlePlaceholder')}
          returnKeyType="done"
        />
        <CompanyField
          control={control}
          name="companyId"
          label={t('crm.field.company')}
          fallbackName={opportunity?.companyName}
          isDisabled={areTermsLocked}
        />
        <MoneyFields
          control={control}
          name="value"
          label={t('crm.field.value')}
          currencyLabel={t('crm.field.currency')}
          isDisabled={areTermsLocked}
        />
      </FormSection>
      <FormSection>
        <ChoiceField
          control={control}
          name="stage"
          label={t('crm.field.stage')}
          hint={isStageLocked ? t('crm.closing.final') : undefined}
          options={STAGES.map(stage => ({ value: stage, label: t(`crm.stage.${stage}`) }))}
          isDisabled={isStageLocked}
        />
        <DateField
          control={control}
          name="expectedClose"
          label={t('crm.field.expectedClose')}
          placeholder={t('crm.optional')}
          isClearable
        />
      </FormSection>
    </>
  );
}
