const SMALL_PHONE = { width: 320, height: 640, insets: { top: 20, bottom: 0 } };
const NOTCHED_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const DISPLAYS = [NOTCHED_PHONE, SMALL_PHONE];
const LARGE_FONT_SCALE = 1.3;

const STANDARD_VARIANTS = ['en', 'pl'].flatMap(language =>
  DISPLAYS.flatMap(display =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${language}-${colorScheme}-${display.width}`,
      language,
      colorScheme,
      fontScale: 1,
      ...display,
    })),
  ),
);

/** In Polish only, because its texts are the longer ones. */
const LARGE_TEXT_VARIANTS = DISPLAYS.map(display => ({
  name: `pl-large-${display.width}`,
  language: 'pl',
  colorScheme: 'light',
  fontScale: LARGE_FONT_SCALE,
  ...display,
}));

export const VARIANTS = [...STANDARD_VARIANTS, ...LARGE_TEXT_VARIANTS];

export function getVariant(name) {
  const variant = VARIANTS.find(candidate => candidate.name === name);
  if (variant) return variant;
  throw new Error(
    `variant=${name} is not one of ${VARIANTS.map(candidate => candidate.name).join(', ')}`,
  );
}
