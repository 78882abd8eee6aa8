import { useState } from 'react';

/**
 * Keeps the values that a sheet opened with until it is off screen, whatever syncs meanwhile.
 * Render the sheet while there is a `snapshot`, so that each opening starts with an empty form.
 */
export function useSheetSnapshot() {
  const [snapshot, setSnapshot] = useState(null);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(values) {
    setSnapshot(values);
    setIsOpen(true);
  }

  return {
    snapshot,
    openSheet,
    sheetProps: { isOpen, onClose: () => setIsOpen(false), onClosed: () => setSnapshot(null) },
  };
}
