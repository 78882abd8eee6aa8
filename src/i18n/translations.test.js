import { createI18n } from './createI18n';
import { en } from './en';
import { pl } from './pl';
import { listBaseKeys, listKeys, PLURAL_SUFFIX_PATTERN } from '../../test/app/listKeys';

test('has the same keys in both languages', () => {
  expect(listBaseKeys(pl)).toEqual(listBaseKeys(en));
});

test('has the one, few and many forms of each Polish plural', () => {
  const keys = listKeys(pl);
  const pluralKeys = keys
    .filter(key => PLURAL_SUFFIX_PATTERN.test(key))
    .map(key => key.replace(PLURAL_SUFFIX_PATTERN, ''));

  const expectedKeys = pluralKeys.flatMap(key => [`${key}_one`, `${key}_few`, `${key}_many`]);

  expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test("keeps placeholders in a user's text as text", () => {
  const { t } = createI18n('en');

  expect(t('errors.overwritten', { label: '$t(auth.signIn) {{label}} <b>' })).toBe(
    'Your change to $t(auth.signIn) {{label}} <b> was overwritten',
  );
});
