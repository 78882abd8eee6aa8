import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../../components/form/AmountField';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';

/** A first step has no threshold. One that was moved there keeps the field, so that it can be cleared. */
export function ThresholdField({ control }) {
  const { t } = useTranslation();
  const { currency } = useOrganisation();
  const { defaultValues } = useFormState({ control });
  const [index, minAmount] = useWatch({ control, name: ['index', 'minAmount'] });
  if (index === 0 && !minAmount && !defaultValues.minAmount) return null;

  return (
    <AmountField
      control={control}
      name="minAmount"
      currency={currency}
      label={t('templates.step.minAmount')}
      placeholder={t('templates.step.minAmountPlaceholder')}
      hint={t('templates.step.minAmountHint')}
    />
  );
}
