import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * The close handler of a sheet with a form. It asks before discarding input, and does nothing
 * during a save, because only the open form shows that save's rejection.
 */
export function useGuardedClose({ hasInput, isSaving, onClose }) {
  const confirmDiscard = useConfirmDiscard();

  return async function requestClose() {
    if (isSaving) return;
    if (!hasInput || (await confirmDiscard())) onClose();
  };
}
