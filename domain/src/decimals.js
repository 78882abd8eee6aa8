import { toMinorUnits } from './money.js';

const FACTOR_PATTERN = /^(\d{1,6})(?:\.(\d{1,6}))?$/;
const FACTOR_FRACTION_DIGIT_COUNT = 6;
const FACTOR_SCALE = 1_000_000n;

/*
 * A factor is a positive decimal string with up to 6 digits on each side of the point: an exchange
 * rate, a distance or a rate per kilometre.
 */

function toScaledInteger(factor) {
  const [, integerDigits, fractionDigits = ''] = FACTOR_PATTERN.exec(factor);
  return BigInt(integerDigits + fractionDigits.padEnd(FACTOR_FRACTION_DIGIT_COUNT, '0'));
}

function divideHalfUp(dividend, divisor) {
  return Number((2n * dividend + divisor) / (2n * divisor));
}

export function isFactor(value, maxFractionDigitCount = FACTOR_FRACTION_DIGIT_COUNT) {
  const match = FACTOR_PATTERN.exec(value);
  if (!match) return false;
  return (match[2] ?? '').length <= maxFractionDigitCount && toScaledInteger(value) > 0n;
}

/** Reads a factor as people type it: `4,25` or `4.25`. The result still needs `isFactor`. */
export function normalizeFactorInput(text) {
  return text.replace(/\s/g, '').replace(',', '.');
}

/** A non-negative `amount` × `factor`, in minor units, rounded half up. */
export function multiplyAmount(amount, factor) {
  return divideHalfUp(BigInt(toMinorUnits(amount)) * toScaledInteger(factor), FACTOR_SCALE);
}

/** `quantity` × `unitPrice`, both factors, in minor units, rounded half up. */
export function multiplyFactors(quantity, unitPrice) {
  const product = toScaledInteger(quantity) * toScaledInteger(unitPrice);
  return divideHalfUp(product * 100n, FACTOR_SCALE * FACTOR_SCALE);
}

/** The tax inside a non-negative gross `amount` at an integer `percentage`, in minor units, rounded half up. */
export function extractTax(amount, percentage) {
  return divideHalfUp(BigInt(toMinorUnits(amount)) * BigInt(percentage), BigInt(100 + percentage));
}

/** `percentage` % of a non-negative `amount`, both with two decimals, in minor units, rounded half up. */
export function multiplyByPercentage(amount, percentage) {
  return divideHalfUp(BigInt(toMinorUnits(amount)) * BigInt(toMinorUnits(percentage)), 10_000n);
}
