import { PickerButton } from './PickerButton';
import { useDateTimePicker } from './useDateTimePicker';
import { useFormatters } from '../../i18n/useFormatters';

/** Opens the platform's picker. `date` is a `Date` or null, and `onPick` receives a `Date`. */
export function DateTimeButton({ mode, date, onPick, ...buttonProps }) {
  const { formatDate, formatTime } = useFormatters();
  const { openPicker, picker } = useDateTimePicker(mode, onPick);
  const formatValue = mode === 'date' ? formatDate : formatTime;

  return (
    <>
      <PickerButton
        valueLabel={date && formatValue(date)}
        trailingIcon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => openPicker(date)}
        {...buttonProps}
      />
      {picker}
    </>
  );
}
