import { createContext, useContext, useEffect, useId } from 'react';

export const ConfirmOutletContext = createContext({ registerOutlet: () => {} });

/**
 * iOS presents a modal only from the topmost one, and not while that one is being dismissed.
 * Each sheet therefore has an outlet, and the confirmation renders in the topmost.
 */
export function ConfirmOutlet({ isOpen }) {
  const id = useId();
  const { registerOutlet, topOutletId, confirmation } = useContext(ConfirmOutletContext);
  useEffect(() => registerOutlet(id), [registerOutlet, id]);
  return isOpen && id === topOutletId ? confirmation : null;
}
