import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from '../theme/brandMark';
import { useTheme } from '../theme/ThemeProvider';

export function BrandMark({ size = 60 }) {
  const { colors } = useTheme();
  const { viewBoxSize, cornerRadius, strokeWidth, paths } = BRAND_MARK;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`} aria-hidden>
      <Rect
        width={viewBoxSize}
        height={viewBoxSize}
        rx={cornerRadius}
        fill={colors['brand-navy']}
      />
      <Path
        d={paths.join(' ')}
        fill="none"
        stroke={colors['brand-gold']}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
