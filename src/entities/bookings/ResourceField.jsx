import { findConflictingBooking } from '@parafa/domain/bookings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/form/PickerField';
import { joinParts } from '../../components/joinParts';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { describeResource } from '../resources/describeResource';
import { KIND_APPEARANCE } from '../resources/resourceAppearance';
import { isActiveResource, useResourceList } from '../resources/resourceList';

/** The resource of a `useSlotForm`. Each option says whether it is free in the form's period. */
export function ResourceField({ slotForm, isOptional = false }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { records } = useResourceList({ filter: isActiveResource });
  const { control, slot, resource, otherBookings, changeSlot } = slotForm;
  if (records.length === 0 && slot.resourceId === null) return null;

  const options = records.map(record => {
    const isBooked = findConflictingBooking(otherBookings, { ...slot, resourceId: record.id });
    const availability = t(isBooked ? 'resources.bookedThen' : 'resources.freeThen');
    return {
      value: record.id,
      label: record.name,
      subtitle: joinParts([describeResource(t, record, { isKindOptional: true }), availability]),
      icon: KIND_APPEARANCE[record.kind].icon,
      tone: isBooked ? 'neutral' : KIND_APPEARANCE[record.kind].tone,
    };
  });

  return (
    <>
      <PickerField
        control={control}
        name="resourceId"
        label={t('resources.resource')}
        icon="key-outline"
        placeholder={isOptional ? t('resources.none') : undefined}
        valueLabel={resource?.name}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => changeSlot({ resourceId: null }) : undefined}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('resources.resource')}
        options={options}
        value={slot.resourceId}
        onChange={resourceId => changeSlot({ resourceId })}
      />
    </>
  );
}
