import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { combineDateAndTime } from '../../../components/form/combineDateAndTime';
import { DateTimeButton } from '../../../components/form/DateTimeButton';
import { Field } from '../../../components/form/Field';
import { useNow } from '../../../entities/records/useNow';
import { hasDueTime, toEndOfDay } from '../../../entities/tasks/dueTimes';

/** A due date with an optional time. The value is an ISO timestamp or null. */
export function DueField({ control }) {
  const { t } = useTranslation();
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'dueAt' });
  const date = field.value && parseISO(field.value);
  const time = hasDueTime(field.value) ? date : null;
  const setDate = day => field.onChange(time ? combineDateAndTime(day, time) : toEndOfDay(day));
  const shortcuts = [
    { label: t('common.today'), day: parseISO(now) },
    { label: t('common.tomorrow'), day: addDays(now, 1) },
    { label: t('tasks.form.nextWeek'), day: nextMonday(addDays(now, 1)) },
  ];

  return (
    <Field label={t('tasks.field.dueAt')} error={fieldState.error}>
      <View className="gap-2.5">
        <View className="flex-row flex-wrap gap-2.5">
          <View className="grow-[3] basis-40">
            <DateTimeButton
              mode="date"
              label={t('tasks.field.dueAt')}
              placeholder={t('tasks.section.undated')}
              date={date}
              onPick={setDate}
              onClear={() => field.onChange(null)}
            />
          </View>
          {date && (
            <View className="grow-[2] basis-32">
              <DateTimeButton
                mode="time"
                label={t('common.time')}
                placeholder={t('common.time')}
                date={time}
                onPick={picked => field.onChange(combineDateAndTime(date, picked))}
                onClear={() => field.onChange(toEndOfDay(date))}
              />
            </View>
          )}
        </View>
        <ChipRow isWrapping>
          {shortcuts.map(({ label, day }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={date !== null && isSameDay(date, day)}
              onPress={() => setDate(day)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
