import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ListRow } from '../../../components/list/ListRow';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/ThemeProvider';
import { useReportFormatters } from '../hooks/useReportFormatters';

const RING_SIZE = 76;
const STROKE_WIDTH = 9;
const CENTER = RING_SIZE / 2;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

function RateRing({ rate }) {
  const { colors } = useTheme();
  const { formatShare } = useReportFormatters();
  return (
    <View className="items-center justify-center">
      <Svg aria-hidden width={RING_SIZE} height={RING_SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors['neutral-soft']} />
        {rate > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={[rate * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text variant="heading" isTabular maxFontSizeMultiplier={1.2} className="absolute">
        {rate === null ? '–' : formatShare(rate)}
      </Text>
    </View>
  );
}

export function WinRateRow({ winRate, wonCount, lostCount, onPress }) {
  const { t } = useTranslation();
  const hasRate = winRate !== null;
  return (
    <ListRow
      leading={<RateRing rate={winRate} />}
      title={t('reports.pipeline.winRate')}
      subtitle={
        hasRate
          ? t('reports.pipeline.wonOfClosed', { wonCount, closedCount: wonCount + lostCount })
          : t('reports.pipeline.noneClosed')
      }
      hasChevron={hasRate}
      onPress={hasRate ? onPress : undefined}
    />
  );
}
