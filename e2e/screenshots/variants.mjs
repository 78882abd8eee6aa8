const SMALL_PHONE = { width: 320, height: 640, insets: { top: 20, bottom: 0 } };
const NOTCHED_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

const STANDARD_VARIANTS = ['en', 'pl'].flatMap(language =>
  [NOTCHED_PHONE, SMALL_PHONE].flatMap(display =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${language}-${colorScheme}-${display.width}`,
      language,
      colorScheme,
      fontScale: 1,
      ...display,
    })),
  ),
);

/** The longer language on the smaller display. */
const LARGE_TEXT_VARIANT = {
  name: 'pl-large-320',
  language: 'pl',
  colorScheme: 'light',
  fontScale: 1.3,
  ...SMALL_PHONE,
};

export const VARIANTS = [...STANDARD_VARIANTS, LARGE_TEXT_VARIANT];

export function getVariant(name) {
  const variant = VARIANTS.find(candidate => candidate.name === name);
  if (variant) return variant;
  throw new Error(
    `variant=${name} is not one of ${VARIANTS.map(candidate => candidate.name).join(', ')}`,
  );
}
