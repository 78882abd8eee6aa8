import { useState } from 'react';
import { useController } from 'react-hook-form';

import { PickerField } from './PickerField';
import { OptionSheet } from '../sheet/OptionSheet';

export function SelectField({ control, name, label, options, isMultiple = false, ...fieldProps }) {
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const values = isMultiple ? (field.value ?? []) : [field.value];
  const valueLabel = options
    .filter(option => values.includes(option.value))
    .map(option => option.label)
    .join(', ');
  return (
    <>
      <PickerField
        control={control}
        name={name}
        label={label}
        valueLabel={valueLabel}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        isMultiple={isMultiple}
        value={isMultiple ? values : field.value}
        onChange={field.onChange}
      />
    </>
  );
}
