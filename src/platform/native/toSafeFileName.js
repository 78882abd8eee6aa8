/**
 * expo-file-system leaves some of these unescaped in a URI, which Android's parser rejects, and
 * react-native-pdf decodes `%` twice on iOS.
 */
const UNSAFE_CHARACTERS = /[%#?[\]{}|^`"<>:*\\\p{Cc}]/gu;
const NAME_PARTS = /^(.*?)(\.\w{1,10})?$/su;
/** With the extension, this fits the 255-byte limit at 3 bytes a UTF-16 unit. */
const MAX_STEM_LENGTH = 80;
/** Half of a surrogate pair, which `encodeURI` rejects. */
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

export function toSafeFileName(name) {
  if (name === '.' || name === '..') return '_';
  const [, stem, extension = ''] = name.replace(UNSAFE_CHARACTERS, '_').match(NAME_PARTS);
  return `${stem.slice(0, MAX_STEM_LENGTH).replace(TRAILING_HIGH_SURROGATE, '')}${extension}`;
}
