import { useState } from 'react';
import { Keyboard } from 'react-native';

import { PickerButton } from './PickerButton';
import { useFormatters } from '../../i18n/useFormatters';
import { usePlatform } from '../../platform/PlatformContext';

/** Opens the platform's picker. `date` is a `Date` or null, and `onPick` receives a `Date`. */
export function DateTimeButton({ mode, date, onPick, ...buttonProps }) {
  const { DateTimePicker, clock } = usePlatform();
  const { formatDate, formatTime } = useFormatters();
  const [initialDate, setInitialDate] = useState(null);
  const formatValue = mode === 'date' ? formatDate : formatTime;

  function openPicker() {
    Keyboard.dismiss();
    setInitialDate(date ?? clock.now());
  }

  function handleConfirm(pickedDate) {
    setInitialDate(null);
    onPick(pickedDate);
  }

  return (
    <>
      <PickerButton
        valueLabel={date && formatValue(date)}
        trailingIcon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={openPicker}
        {...buttonProps}
      />
      {initialDate && (
        <DateTimePicker
          mode={mode}
          value={initialDate}
          onConfirm={handleConfirm}
          onCancel={() => setInitialDate(null)}
        />
      )}
    </>
  );
}
