import { getMinuteOfDay, layOutDay } from '@parafa/domain/timeGrid';
import { useRef } from 'react';
import { ScrollView } from 'react-native';

import { getDayPeriod, toDay } from './days';
import { toHeight } from './gridMetrics';
import { TimeGrid } from './TimeGrid';
import { useContentPadding } from '../layout/useContentPadding';
import { useRefreshControl } from '../layout/useRefreshControl';

const WORKDAY_START_HOUR = 8;
const HOURS_BEFORE_NOW = 3;

/** The start of the working day or an earlier item, or late in today the hours before now. */
function getInitialHour({ days, items, now }) {
  const startHours = days
    .flatMap(day => layOutDay(items, getDayPeriod(day)))
    .filter(block => block.from > 0)
    .map(block => block.from / 60);
  const firstHour = Math.min(WORKDAY_START_HOUR, ...startHours);
  const isToday = days.length === 1 && days[0] === toDay(now);
  return Math.floor(
    isToday ? Math.max(firstHour, getMinuteOfDay(now) / 60 - HOURS_BEFORE_NOW) : firstHour,
  );
}

/** A whole-day `TimeGrid` that opens at the working hours, and keeps its position when the days change. */
export function ScrollingTimeGrid({ onRefresh, hasFloatingButton = false, ...gridProps }) {
  const scrollViewRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const padding = useContentPadding(hasFloatingButton);
  const refreshControl = useRefreshControl(onRefresh);

  function scrollToInitialHour() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current.scrollTo({
      y: toHeight(getInitialHour(gridProps) * 60),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={padding}
      refreshControl={refreshControl}
      onContentSizeChange={scrollToInitialHour}
    >
      <TimeGrid {...gridProps} />
    </ScrollView>
  );
}
