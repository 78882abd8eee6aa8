import { useState } from 'react';

import { Chip } from './Chip';
import { joinParts } from './joinParts';
import { OptionSheet } from './sheet/OptionSheet';

/** `value` is the array of selected option values. */
export function FilterChip({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const onlyOption = value.length === 1 && options.find(option => option.value === value[0]);
  return (
    <>
      <Chip
        label={joinParts([label, onlyOption ? onlyOption.label : value.length])}
        trailingIcon="chevron-down"
        isSelected={value.length > 0}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isMultiple
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
