import { listRatesInForce } from '@parafa/domain/mileageRates';

import { groupByKey } from '../../components/list/groupByKey';

export function groupRates(rates, { date, currency }) {
  const ratesInForce = listRatesInForce(rates, { date, currency });
  return groupByKey(['current', 'upcoming', 'past'], rates, rate => {
    if (ratesInForce.includes(rate)) return 'current';
    return rate.active && rate.currency === currency && rate.validFrom > date ? 'upcoming' : 'past';
  });
}
