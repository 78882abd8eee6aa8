// Hermes has no Intl.PluralRules, which i18next needs for Polish plurals.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';
import { pl } from './pl';

export const LANGUAGES = ['en', 'pl'];

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, pl: { translation: pl } },
    initAsync: false,
    // React Native renders strings as text, so nothing needs HTML escaping.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
