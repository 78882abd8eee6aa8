import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../components/form/DateTimeField';

/** The start and end of a `useSlotForm`. A new start keeps the duration. */
export function PeriodFields({ slotForm }) {
  const { t } = useTranslation();
  const { control, conflict, moveStart, changeSlot } = slotForm;
  const sharedProps = { control, hasError: conflict !== undefined };
  return (
    <>
      <DateTimeField
        {...sharedProps}
        name="start"
        label={t('calendar.start')}
        onChange={moveStart}
      />
      <DateTimeField
        {...sharedProps}
        name="end"
        label={t('calendar.end')}
        onChange={end => changeSlot({ end })}
      />
    </>
  );
}
