import { useEffect, useState } from 'react';

import { usePlatform } from '../../platform/PlatformContext';

const TICK_INTERVAL_MS = 60_000;

/** The current time as an ISO timestamp, updated each minute and on return to the foreground. */
export function useNow() {
  const { clock, appState } = usePlatform();
  const [now, setNow] = useState(() => clock.now().toISOString());

  useEffect(() => {
    const updateNow = () => setNow(clock.now().toISOString());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = appState.subscribeToForeground(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appState]);

  return now;
}
