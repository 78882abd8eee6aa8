import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from '../sheet/useConfirmDiscard';

/** Asks before the screen closes with unsaved input. After a save, call `allowLeave` and navigate. */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function allowLeave() {
    isLeaveAllowedRef.current = true;
  }

  return { allowLeave };
}
