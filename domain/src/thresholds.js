import { toMinorUnits } from './money.js';
import { checkAmount } from './validation.js';

const AMOUNT_FIELDS = {
  document: 'amountGross',
  expense_claim: 'totalGross',
  opportunity: 'value',
};

/** The amount that thresholds are compared with, or null if `target` has none in `baseCurrency`. */
export function getComparableAmount(targetType, target, baseCurrency) {
  if (targetType === 'none' || target.currency !== baseCurrency) return null;
  return target[AMOUNT_FIELDS[targetType]] ?? null;
}

/** Compares the magnitude, so that a large negative correction needs the same steps as an invoice. */
export function isBelowThreshold({ minAmount }, comparableAmount) {
  if (!minAmount || !comparableAmount) return false;
  return Math.abs(toMinorUnits(comparableAmount)) < toMinorUnits(minAmount);
}

/** The step at index 0 has no threshold, so that every process has an active step. */
export function checkMinAmount(minAmount, stepIndex) {
  if (minAmount === null) return null;
  if (stepIndex === 0) return 'threshold_on_first_step';
  return checkAmount(minAmount) ?? (toMinorUnits(minAmount) > 0 ? null : 'amount_not_positive');
}
