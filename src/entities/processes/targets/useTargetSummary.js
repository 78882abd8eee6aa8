import { TARGET_KINDS } from './targetKinds';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCachedRecord } from '../../records/useRecord';

const NO_TARGET_SUMMARY = {
  appearance: { icon: 'git-branch-outline', tone: 'info' },
  reference: null,
  amountText: null,
};

/** What a row shows of the process's target, from the cache alone. */
export function useTargetSummary({ targetType, targetId }) {
  const { formatMoney } = useFormatters();
  const target = useCachedRecord(targetType, targetId);
  if (!target) return NO_TARGET_SUMMARY;

  const { amount, currency, ...summary } = TARGET_KINDS[targetType].summarize(target);
  return { ...summary, amountText: amount && formatMoney(amount, currency) };
}
