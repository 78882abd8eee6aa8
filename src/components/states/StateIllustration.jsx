import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import { TONES } from '../../theme/tones';
import { Icon } from '../Icon';

function PageDrawing({ transform }) {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect width={60} height={76} rx={7} fill={colors.paper} stroke={colors.border} />
      <Path
        d="M11 14h38M11 21h26M11 28h38M11 35h31"
        stroke={colors['paper-line']}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

export function StateIllustration({ icon, tone }) {
  const { colors } = useTheme();
  const { fillClass, color } = TONES[tone];
  return (
    <View aria-hidden className={`h-[150px] w-[150px] rounded-full ${fillClass}`}>
      <Svg width={150} height={150}>
        <PageDrawing transform="translate(29 39) rotate(-9)" />
        <PageDrawing transform="translate(61 35) rotate(7)" />
      </Svg>
      <View
        className="absolute bottom-[18px] right-[18px] h-[38px] w-[38px] items-center justify-center rounded-full"
        style={{ backgroundColor: colors[color] }}
      >
        <Icon name={icon} color="on-solid" />
      </View>
    </View>
  );
}
