import { useEffect, useEffectEvent } from 'react';

/**
 * Render it inside a `Modal`, which keeps its content mounted until the dismissal has ended and
 * calls `onDismiss` on iOS only. The unmount is therefore the signal that works on every platform.
 */
export function DismissalObserver({ onDismissed }) {
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => () => notifyDismissed(), []);
  return null;
}
