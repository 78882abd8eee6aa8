import { Chip, ChipRow } from './Chip';

/** A filter that the screen opened with, such as from a counter on Home. */
export function RemovableChip({ label, onRemove }) {
  return (
    <ChipRow isWrapping>
      <Chip label={label} trailingIcon="close" isSelected onPress={onRemove} />
    </ChipRow>
  );
}
