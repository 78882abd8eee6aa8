import { useCallback, useState } from 'react';

/** Which of `claims` are selected. A claim that leaves the list leaves the selection. */
export function usePaymentSelection(claims) {
  const [selectedIds, setSelectedIds] = useState(() => new Set());

  const isSelected = useCallback(
    group => group.every(claim => selectedIds.has(claim.id)),
    [selectedIds],
  );

  /** Selects the whole group, or clears it if it is selected already. */
  const toggleClaims = useCallback(
    group => {
      const nextIds = new Set(selectedIds);
      const isClearing = isSelected(group);
      for (const { id } of group) {
        if (isClearing) nextIds.delete(id);
        else nextIds.add(id);
      }
      setSelectedIds(nextIds);
    },
    [selectedIds, isSelected],
  );

  return {
    selectedClaims: claims.filter(claim => selectedIds.has(claim.id)),
    isSelected,
    toggleClaims,
  };
}
