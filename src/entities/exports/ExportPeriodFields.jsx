import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { resolvePeriod } from './resolvePeriod';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../records/useToday';

const PRESETS = ['last_month', 'this_month', 'this_year', 'custom'];
const DATE_FIELDS = ['from', 'to'];

export function ExportPeriodFields({ control, isDisabled }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const values = useWatch({ control });
  const period = resolvePeriod(values, useToday());
  const isCustom = values.preset === 'custom';

  return (
    <>
      <ChoiceField
        control={control}
        name="preset"
        label={t('periods.title')}
        hint={isCustom ? undefined : formatDateRange(period)}
        options={PRESETS.map(value => ({ value, label: t(`periods.${value}`) }))}
        isDisabled={isDisabled}
      />
      {isCustom &&
        DATE_FIELDS.map(name => (
          <DateField
            key={name}
            control={control}
            name={name}
            label={t(`periods.${name}`)}
            isDisabled={isDisabled}
          />
        ))}
    </>
  );
}
