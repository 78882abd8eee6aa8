import { View } from 'react-native';

import { Chip, ChipRow } from './Chip';

/** Chips of which one is selected. `label` names the group for a screen reader. */
export function RadioChips({ label, options, value, onChange, isWrapping, isDisabled }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow isWrapping={isWrapping}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
