import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

const VARIANT_CLASSES = {
  headline: 'font-bold text-headline tracking-[-0.6px]',
  display: 'font-bold text-display tracking-[-0.5px]',
  title: 'font-bold text-title tracking-[-0.3px]',
  heading: 'font-bold text-heading',
  body: 'font-regular text-body',
  bodyStrong: 'font-semibold text-body',
  small: 'font-regular text-small',
  smallStrong: 'font-semibold text-small',
  caption: 'font-semibold text-caption',
  tab: 'font-semibold text-overline',
  overline: 'font-semibold text-overline uppercase tracking-[0.7px]',
};

/** `color` is a role in theme/colors.js. `isTabular` aligns the digits of amounts and times. */
export function Text({ variant = 'body', color = 'text', isTabular, className = '', ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={{ color: colors[color], fontVariant: isTabular ? ['tabular-nums'] : undefined }}
      {...props}
    />
  );
}
