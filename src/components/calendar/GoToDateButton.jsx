import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { toDay } from './days';
import { useDateTimePicker } from '../form/useDateTimePicker';
import { IconButton } from '../IconButton';

export function GoToDateButton({ day, onChange }) {
  const { t } = useTranslation();
  const { openPicker, picker } = useDateTimePicker('date', date => onChange(toDay(date)));

  return (
    <>
      <IconButton
        icon="today-outline"
        label={t('calendar.goToDate')}
        onPress={() => openPicker(parseISO(day))}
      />
      {picker}
    </>
  );
}
