import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toDay } from './days';
import { usePlatform } from '../../platform/PlatformContext';
import { IconButton } from '../IconButton';

export function GoToDateButton({ day, onChange }) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const [initialDate, setInitialDate] = useState(null);

  function handleConfirm(date) {
    setInitialDate(null);
    onChange(toDay(date));
  }

  return (
    <>
      <IconButton
        icon="today-outline"
        label={t('calendar.goToDate')}
        onPress={() => setInitialDate(parseISO(day))}
      />
      {initialDate && (
        <DateTimePicker
          mode="date"
          value={initialDate}
          onConfirm={handleConfirm}
          onCancel={() => setInitialDate(null)}
        />
      )}
    </>
  );
}
