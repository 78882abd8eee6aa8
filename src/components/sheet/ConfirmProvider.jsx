import { createContext, useCallback, useContext, useRef, useState } from 'react';

import { ConfirmOutletContext } from './ConfirmOutlet';
import { ConfirmSheet } from './ConfirmSheet';

const ConfirmContext = createContext(null);

/**
 * @returns {(options: { title: string, message?: string, confirmLabel: string,
 *   cancelLabel?: string, isDestructive?: boolean }) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const [outletIds, setOutletIds] = useState([]);
  const isAskingRef = useRef(false);

  const confirm = useCallback(async options => {
    // A double tap asks once: the second call is declined.
    if (isAskingRef.current) return false;
    isAskingRef.current = true;
    const isConfirmed = await new Promise(resolve => setRequest({ options, resolve }));
    isAskingRef.current = false;
    return isConfirmed;
  }, []);

  const registerOutlet = useCallback(id => {
    setOutletIds(ids => [...ids, id]);
    return () => setOutletIds(ids => ids.filter(otherId => otherId !== id));
  }, []);

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  const confirmation = request && <ConfirmSheet {...request.options} onAnswer={handleAnswer} />;
  return (
    <ConfirmContext value={confirm}>
      <ConfirmOutletContext value={{ registerOutlet, topOutletId: outletIds.at(-1), confirmation }}>
        {children}
        {outletIds.length === 0 && confirmation}
      </ConfirmOutletContext>
    </ConfirmContext>
  );
}
