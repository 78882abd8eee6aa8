import { useConfirmDiscard } from './useConfirmDiscard';
import { useRegisterUnsavedInput } from '../form/UnsavedInputContext';

/**
 * The close handler of a sheet with a form. It asks before discarding input, and does nothing
 * during a save, because only the open form shows that save's rejection.
 */
export function useGuardedClose({ isOpen, hasInput, isSaving, onClose }) {
  const confirmDiscard = useConfirmDiscard();
  useRegisterUnsavedInput(isOpen && hasInput);

  return async function requestClose() {
    if (isSaving) return;
    if (!hasInput || (await confirmDiscard())) onClose();
  };
}
