import { toDay } from '../../../components/calendar/days';
import { usePlatform } from '../../../platform/PlatformContext';

/** The phone's date, as `YYYY-MM-DD`. */
export function useToday() {
  return toDay(usePlatform().clock.now());
}
