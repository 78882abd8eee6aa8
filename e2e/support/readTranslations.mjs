import { readFile } from 'node:fs/promises';

/** The app's texts, so that a test can find a control by its label in either language. */
export async function readTranslations(language, namespace) {
  const url = new URL(`../../src/i18n/${language}/${namespace}.json`, import.meta.url);
  return JSON.parse(await readFile(url, 'utf8'));
}
