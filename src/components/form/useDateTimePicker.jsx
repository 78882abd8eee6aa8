import { useState } from 'react';
import { Keyboard } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';

/** Render `picker`, which is the platform's picker from `openPicker(date)` until the user answers. */
export function useDateTimePicker(mode, onPick) {
  const { DateTimePicker, clock } = usePlatform();
  const [initialDate, setInitialDate] = useState(null);

  function openPicker(date) {
    Keyboard.dismiss();
    setInitialDate(date ?? clock.now());
  }

  function handleConfirm(pickedDate) {
    setInitialDate(null);
    onPick(pickedDate);
  }

  const picker = initialDate && (
    <DateTimePicker
      mode={mode}
      value={initialDate}
      onConfirm={handleConfirm}
      onCancel={() => setInitialDate(null)}
    />
  );
  return { openPicker, picker };
}
