import { lightFormat } from 'date-fns/lightFormat';

import { usePlatform } from '../../../platform/PlatformContext';

/** The phone's date, as `YYYY-MM-DD`. */
export function useToday() {
  return lightFormat(usePlatform().clock.now(), 'yyyy-MM-dd');
}
