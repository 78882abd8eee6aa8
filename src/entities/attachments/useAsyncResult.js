import { useEffect, useState } from 'react';

/**
 * The latest result of `load` for `key`, or undefined until there is one. `load` must not reject. It
 * runs again whenever its identity changes, and the previous result for the same `key` stays meanwhile.
 */
export function useAsyncResult(key, load) {
  const [settled, setSettled] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    load().then(result => isCurrent && setSettled({ key, result }));
    return () => {
      isCurrent = false;
    };
  }, [key, load]);

  return settled?.key === key ? settled.result : undefined;
}
