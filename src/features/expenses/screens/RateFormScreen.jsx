import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { AmountField } from '../../../components/form/AmountField';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { useToday } from '../../../entities/records/useToday';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { useFormatters } from '../../../i18n/useFormatters';
import { prepareRateSave } from '../catalogueSaves';
import { CatalogueForm } from '../components/CatalogueForm';
import { useRateList } from '../hooks/useCatalogue';

function VehicleChips({ form, rates }) {
  const vehicles = [...new Set(rates.map(rate => rate.vehicle))];
  const setVehicle = vehicle =>
    form.setValue('vehicle', vehicle, { shouldDirty: true, shouldValidate: true });
  if (vehicles.length === 0) return null;
  return (
    <ChipRow isWrapping>
      {vehicles.map(vehicle => (
        <Chip key={vehicle} label={vehicle} onPress={() => setVehicle(vehicle)} />
      ))}
    </ChipRow>
  );
}

function RateForm({ subject }) {
  const { t } = useTranslation();
  const { formatFactorInput } = useFormatters();
  const { records: rates } = useRateList();
  const organisation = useOrganisation();
  const today = useToday();
  const { record } = subject;
  const { vehicle = '', ratePerKm, validFrom = today, active = true } = record ?? {};
  const { currency } = record ?? organisation;
  const recordForm = useRecordForm(subject, {
    vehicle,
    ratePerKm: formatFactorInput(ratePerKm),
    validFrom,
    active,
  });
  const { control } = recordForm.form;

  return (
    <CatalogueForm
      title={record ? t('expenses.rates.edit') : t('expenses.rates.add')}
      subject={subject}
      name={vehicle}
      recordForm={recordForm}
      prepareSave={(values, target) => prepareRateSave(values, target, { rates, currency })}
    >
      <TextField
        control={control}
        name="vehicle"
        label={t('expenses.line.vehicle')}
        hint={t('expenses.rates.vehicleHint')}
      />
      {!record && <VehicleChips form={recordForm.form} rates={rates} />}
      <AmountField
        control={control}
        name="ratePerKm"
        label={t('expenses.rates.ratePerKm')}
        hint={record && t('expenses.rates.rateHint')}
        currency={currency}
      />
      <DateField control={control} name="validFrom" label={t('expenses.rates.validFrom')} />
    </CatalogueForm>
  );
}

export function RateFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="mileage_rate" title={t('expenses.rates.edit')}>
      {subject => <RateForm subject={subject} />}
    </RecordFormLoader>
  );
}
