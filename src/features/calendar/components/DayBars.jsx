import { layOutBars } from '@parafa/domain/timeGrid';
import { ScrollView, View } from 'react-native';

import { getDayPeriod } from '../../../components/calendar/days';
import { GridBlock } from '../../../components/calendar/GridBlock';
import { HOUR_LABEL_WIDTH, toPercent } from '../../../components/calendar/gridMetrics';

const BAR_HEIGHT = 28;
/** Half a row shows that there is more to scroll to. */
const MAX_VISIBLE_ROW_COUNT = 3.5;

/** What lasts whole days, as bars above a week's columns. */
export function DayBars({ days, items }) {
  const bars = layOutBars(
    items,
    days.map(day => getDayPeriod(day)),
  );
  if (bars.length === 0) return null;

  const rowCount = Math.max(...bars.map(bar => bar.laneCount));
  return (
    <ScrollView
      style={{ marginLeft: HOUR_LABEL_WIDTH, maxHeight: MAX_VISIBLE_ROW_COUNT * BAR_HEIGHT }}
    >
      <View style={{ height: rowCount * BAR_HEIGHT }}>
        {bars.map(({ item, from, to, laneIndex }) => (
          <View
            key={item.id}
            className="absolute px-px py-[3px]"
            style={{
              top: laneIndex * BAR_HEIGHT,
              height: BAR_HEIGHT,
              left: toPercent(from, days.length),
              width: toPercent(to - from, days.length),
            }}
          >
            <GridBlock item={item} height={BAR_HEIGHT} isCompact />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
