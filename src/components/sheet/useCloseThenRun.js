import { useRef } from 'react';

/**
 * Defers an action until a sheet is off screen, because iOS cannot present a modal or a system
 * picker during a dismissal. Pass `onClosed` to the sheet. Only the first of two taps counts.
 */
export function useCloseThenRun(onClose) {
  const pendingActionRef = useRef(null);

  function closeThenRun(action) {
    pendingActionRef.current ??= action;
    onClose();
  }

  function onClosed() {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
  }

  return { closeThenRun, onClosed };
}
