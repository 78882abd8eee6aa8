import { LANGUAGES } from '@parafa/domain/organisations';
import { Eta } from 'eta';
import { fileURLToPath } from 'node:url';

import { readPageParameter } from './pageParameters.js';
import { PAGE_TEXTS } from './pageTexts.js';

const eta = new Eta({ views: fileURLToPath(new URL('views', import.meta.url)), cache: true });

function selectLanguage(request) {
  const requestedLanguages = readPageParameter(request, 'ui_locales')
    .split(' ')
    .map(locale => locale.split('-')[0].toLowerCase());
  const requestedLanguage = requestedLanguages.find(language => LANGUAGES.includes(language));
  return requestedLanguage ?? (request.acceptsLanguages(LANGUAGES) || 'en');
}

function listLanguageLinks(parameters) {
  return LANGUAGES.map(language => ({
    language,
    label: PAGE_TEXTS[language].languageName,
    url: `?${new URLSearchParams({ ...parameters, ui_locales: language })}`,
  }));
}

/**
 * @param {object} data The view's data. With `parameters`, the page links to itself in each
 *   language, and its form sends them back as hidden fields.
 */
export function sendPage(request, response, view, data) {
  const language = selectLanguage(request);
  const html = eta.render(view, {
    ...data,
    language,
    texts: PAGE_TEXTS[language],
    hiddenFields: { ...data.parameters, ui_locales: language },
    languageLinks: data.parameters ? listLanguageLinks(data.parameters) : [],
  });
  response.type('html').send(html);
}

/** @param {'invalidRequest' | 'expiredLink' | 'serverError'} notice */
export function sendNotice(request, response, notice) {
  sendPage(request, response, 'notice', { notice });
}
