const { COLOR_SCHEMES } = require('./src/theme/colors');
const { FONT_FAMILIES } = require('./src/theme/typography');

const colorRoles = Object.keys(COLOR_SCHEMES.light);

module.exports = {
  content: ['./src/**/*.{js,jsx}', './dev/platform/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a font family of its own, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorRoles.map(role => [role, `var(--color-${role})`])),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: {
      headline: ['30px', '38px'],
      display: ['26px', '32px'],
      title: ['20px', '26px'],
      heading: ['16px', '20px'],
      body: ['15px', '20px'],
      small: ['13px', '18px'],
      caption: ['12px', '16px'],
      overline: ['11px', '14px'],
    },
    extend: {
      borderRadius: { input: '12px', card: '16px', hero: '18px', sheet: '24px' },
    },
  },
};
