import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PERIOD_NAMES, resolvePeriod } from './resolvePeriod';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { useFormatters } from '../../i18n/useFormatters';
import { useNow } from '../records/useNow';

const DATE_FIELDS = ['from', 'to'];

export function ExportPeriodFields({ control, isDisabled }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const values = useWatch({ control });
  const { from, to } = resolvePeriod(values, useNow());
  const isCustom = values.periodName === 'custom';

  return (
    <>
      <ChoiceField
        control={control}
        name="periodName"
        label={t('exports.period.label')}
        hint={isCustom ? undefined : `${formatDate(from)} – ${formatDate(to)}`}
        options={PERIOD_NAMES.map(value => ({ value, label: t(`exports.period.${value}`) }))}
        isDisabled={isDisabled}
      />
      {isCustom &&
        DATE_FIELDS.map(name => (
          <DateField
            key={name}
            control={control}
            name={name}
            label={t(`exports.period.${name}`)}
            isDisabled={isDisabled}
          />
        ))}
    </>
  );
}
