import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useRegisterUnsavedInput } from './UnsavedInputContext';
import { useConfirmDiscard } from '../sheet/useConfirmDiscard';

/**
 * Asks before the screen closes with unsaved input. After a save, call `allowLeave` and navigate.
 * The screen stays open while `isSaving`, because that navigation would otherwise close another one.
 */
export function useDiscardGuard(hasUnsavedInput, { isSaving = false } = {}) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);
  useRegisterUnsavedInput(hasUnsavedInput);

  usePreventRemove(hasUnsavedInput || isSaving, async ({ data }) => {
    const canLeave = isLeaveAllowedRef.current || (!isSaving && (await confirmDiscard()));
    if (canLeave) navigation.dispatch(data.action);
  });

  function allowLeave() {
    isLeaveAllowedRef.current = true;
  }

  return { allowLeave };
}
