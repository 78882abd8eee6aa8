/** The modules load after the deletion, because the polyfill installs itself on import. */
function createI18nWithoutNativePluralRules(language) {
  delete Intl.PluralRules;
  jest.resetModules();
  return require('./createI18n').createI18n(language);
}

test.each([
  [1, '1 dokument'],
  [2, '2 dokumenty'],
  [5, '5 dokumentów'],
  [22, '22 dokumenty'],
])('chooses the Polish plural of count=%i with no native Intl.PluralRules', (count, expected) => {
  const i18n = createI18nWithoutNativePluralRules('pl');
  i18n.addResources('pl', 'translation', {
    documentCount_one: '{{count}} dokument',
    documentCount_few: '{{count}} dokumenty',
    documentCount_many: '{{count}} dokumentów',
  });

  expect(i18n.t('documentCount', { count })).toBe(expected);
});
