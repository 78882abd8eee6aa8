import { useTranslation } from 'react-i18next';

import { AmountField } from '../../../components/form/AmountField';
import { FormSection } from '../../../components/form/FormSection';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../i18n/useFormatters';

const DISTANCE_UNIT = 'km';

/** `rateChoices` holds one rate for each vehicle. */
export function MileageFields({ form, rateChoices, selectedRateId }) {
  const { t } = useTranslation();
  const { control } = form;
  const { formatFactor } = useFormatters();
  const describeRate = ({ ratePerKm, currency }) =>
    t('expenses.line.ratePerKm', { rate: formatFactor(ratePerKm), currency });
  const selectedRate = rateChoices.find(rate => rate.id === selectedRateId);
  const options = rateChoices.map(rate => ({
    value: rate.vehicle,
    label: rate.vehicle,
    subtitle: describeRate(rate),
  }));

  return (
    <FormSection>
      {options.length === 0 && <Notice tone="warning" message={t('expenses.line.noRates')} />}
      <TextField
        control={control}
        name="route"
        label={t('expenses.line.route')}
        placeholder={t('expenses.line.routePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('distanceKm')}
      />
      <AmountField
        control={control}
        name="distanceKm"
        label={t('expenses.line.distanceKm')}
        currency={DISTANCE_UNIT}
      />
      <SelectField
        control={control}
        name="vehicle"
        label={t('expenses.line.vehicle')}
        hint={selectedRate && describeRate(selectedRate)}
        options={options}
      />
    </FormSection>
  );
}
