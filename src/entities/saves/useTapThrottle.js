import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that runs its argument, unless it is the second tap of a double tap. */
export function useTapThrottle() {
  const isThrottledRef = useRef(false);

  return function throttleTap(handleTap) {
    if (isThrottledRef.current) return;
    isThrottledRef.current = true;
    setTimeout(() => {
      isThrottledRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
    handleTap();
  };
}
