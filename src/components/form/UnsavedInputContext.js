import { createContext, useContext, useEffect } from 'react';

/** A function that registers unsaved input, and returns the function that unregisters it. */
export const UnsavedInputContext = createContext(() => {});

/** While input is registered, an expired session does not replace the screens with the sign-in. */
export function useRegisterUnsavedInput(hasUnsavedInput) {
  const registerInput = useContext(UnsavedInputContext);
  useEffect(
    () => (hasUnsavedInput ? registerInput() : undefined),
    [hasUnsavedInput, registerInput],
  );
}
