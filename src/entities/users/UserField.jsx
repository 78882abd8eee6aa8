import { useState } from 'react';
import { useController } from 'react-hook-form';

import { UserSheet } from './UserSheet';
import { useUserNames } from './useUserNames';
import { PickerField } from '../../components/form/PickerField';

/** A form field whose value is a user's id, or null. */
export function UserField({ filter, ...fieldProps }) {
  const { control, name, label } = fieldProps;
  const { field } = useController({ control, name });
  const getUserName = useUserNames();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        icon="person-outline"
        {...fieldProps}
        valueLabel={field.value && getUserName(field.value)}
        onPress={() => setIsOpen(true)}
      />
      <UserSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        filter={filter}
        selectedId={field.value}
        onSelect={user => field.onChange(user.id)}
      />
    </>
  );
}
