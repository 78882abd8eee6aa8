import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';

import { DateTimeButton } from './DateTimeButton';
import { Field } from './Field';
import { toDay } from '../calendar/days';

/** The value is `YYYY-MM-DD` or null. With `onChange`, the caller stores a picked value. */
export function DateField({
  control,
  name,
  label,
  hint,
  placeholder,
  isClearable = false,
  isDisabled,
  onChange,
}) {
  const { field, fieldState } = useController({ control, name });
  const setValue = onChange ?? field.onChange;
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <DateTimeButton
        mode="date"
        label={label}
        placeholder={placeholder}
        date={field.value ? parseISO(field.value) : null}
        onPick={date => setValue(toDay(date))}
        onClear={isClearable ? () => field.onChange(null) : undefined}
        hasError={fieldState.invalid}
        isDisabled={isDisabled}
      />
    </Field>
  );
}
