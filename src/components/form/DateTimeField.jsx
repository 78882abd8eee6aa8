import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { combineDateAndTime } from './combineDateAndTime';
import { DateTimeButton } from './DateTimeButton';
import { Field } from './Field';

/** The value is an ISO timestamp or null. With `onChange`, the caller stores a picked value. */
export function DateTimeField({ control, name, label, hasError = false, onChange }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const date = field.value ? parseISO(field.value) : null;
  const sharedProps = { date, hasError: hasError || fieldState.invalid };
  const setValue = onChange ?? field.onChange;
  return (
    <Field label={label} error={fieldState.error}>
      <View className="flex-row gap-2.5">
        <View className="flex-[3]">
          <DateTimeButton
            {...sharedProps}
            mode="date"
            label={`${label}: ${t('common.date')}`}
            placeholder={t('common.date')}
            onPick={picked => setValue(combineDateAndTime(picked, date ?? picked))}
          />
        </View>
        <View className="flex-[2]">
          <DateTimeButton
            {...sharedProps}
            mode="time"
            label={`${label}: ${t('common.time')}`}
            placeholder={t('common.time')}
            trailingIcon={null}
            onPick={picked => setValue(combineDateAndTime(date ?? picked, picked))}
          />
        </View>
      </View>
    </Field>
  );
}
