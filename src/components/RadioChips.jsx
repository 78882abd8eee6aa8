import { View } from 'react-native';

import { Chip, ChipRow } from './Chip';

/** Chips of which one is selected, outside a form. `label` names the group for a screen reader. */
export function RadioChips({ label, options, value, onChange, isWrapping }) {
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
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
