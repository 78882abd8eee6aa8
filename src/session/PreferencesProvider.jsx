import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n, LANGUAGES } from '../i18n/createI18n';
import { usePlatform } from '../platform/PlatformContext';
import { ThemeProvider } from '../theme/ThemeProvider';

const PREFERENCES_KEY = 'preferences';

const PreferencesContext = createContext(null);

/** The device's settings, which outlive a sign-in: `language`, `appearance` and `workspaceAddress`. */
export function usePreferences() {
  return useContext(PreferencesContext);
}

async function loadStoredPreferences(storage) {
  try {
    return JSON.parse(await storage.getItem(PREFERENCES_KEY)) ?? {};
  } catch {
    return {};
  }
}

function getDefaultPreferences(system) {
  const languageCode = system.getLanguageCode();
  return {
    language: LANGUAGES.includes(languageCode) ? languageCode : 'en',
    appearance: 'system',
    workspaceAddress: '',
  };
}

function LoadedPreferencesProvider({ initialPreferences, children }) {
  const { storage, system } = usePlatform();
  // Only what the user chose is stored, so the rest keeps following the device.
  const [chosenPreferences, setChosenPreferences] = useState(initialPreferences);
  const preferences = useMemo(
    () => ({ ...getDefaultPreferences(system), ...chosenPreferences }),
    [system, chosenPreferences],
  );
  const i18n = useMemo(() => createI18n(preferences.language), [preferences.language]);

  useEffect(() => system.setAppearance(preferences.appearance), [system, preferences.appearance]);

  const value = useMemo(() => {
    function updatePreferences(changes) {
      const next = { ...chosenPreferences, ...changes };
      setChosenPreferences(next);
      // With full storage, the choice still holds until the app closes.
      Promise.allSettled([storage.setItem(PREFERENCES_KEY, JSON.stringify(next))]);
    }
    return { ...preferences, updatePreferences };
  }, [preferences, chosenPreferences, storage]);

  return (
    <PreferencesContext value={value}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider appearance={preferences.appearance}>{children}</ThemeProvider>
      </I18nextProvider>
    </PreferencesContext>
  );
}

export function PreferencesProvider({ children }) {
  const { storage } = usePlatform();
  const [storedPreferences, setStoredPreferences] = useState(null);

  useEffect(() => {
    loadStoredPreferences(storage).then(setStoredPreferences);
  }, [storage]);

  return (
    storedPreferences && (
      <LoadedPreferencesProvider initialPreferences={storedPreferences}>
        {children}
      </LoadedPreferencesProvider>
    )
  );
}
