import { useNow } from './useNow';
import { toDay } from '../../components/calendar/days';

/** The phone's date, as `YYYY-MM-DD`. */
export function useToday() {
  return toDay(useNow());
}
