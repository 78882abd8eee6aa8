import { useState } from 'react';

import { Chip } from './Chip';
import { joinParts } from './joinParts';
import { OptionSheet } from './sheet/OptionSheet';

/** `value` is the array of selected option values. */
export function FilterChip({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const isActive = value.length > 0;
  return (
    <>
      <Chip
        label={isActive ? joinParts([label, value.length]) : label}
        trailingIcon="chevron-down"
        isSelected={isActive}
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
