import { extractTax, isFactor, multiplyAmount, multiplyFactors } from './decimals.js';
import { fromMinorUnits, isAmount, normalizeAmount, toMinorUnits } from './money.js';
import {
  checkAmount,
  checkCurrency,
  checkName,
  checkRequired,
  checkRequiredName,
  collectErrors,
  trimToNull,
} from './validation.js';

export const LINE_KINDS = ['purchase', 'mileage'];
export const PAYMENT_METHODS = ['private_card', 'company_card', 'cash'];
export const VAT_PERCENTAGES = [23, 8, 5, 0];
/** In the organisation's currency. */
export const RECEIPT_THRESHOLD = '100.00';

/** The fields that a client writes. The others are computed or looked up. */
export const LINE_FIELDS = [
  'id',
  'kind',
  'date',
  'categoryId',
  'description',
  'amountGross',
  'currency',
  'exchangeRate',
  'vatAmount',
  'paymentMethod',
  'receiptKey',
  'route',
  'distanceKm',
  'mileageRateId',
];

const DISTANCE_FRACTION_DIGIT_COUNT = 1;

function isDistance(value) {
  return isFactor(value, DISTANCE_FRACTION_DIGIT_COUNT);
}

function isPositiveAmount(amount) {
  return isAmount(amount) && toMinorUnits(amount) > 0;
}

function buildPurchaseFields(input, baseCurrency) {
  const currency = trimToNull(input.currency) ?? baseCurrency;
  return {
    amountGross: normalizeAmount(trimToNull(input.amountGross)),
    currency,
    exchangeRate: currency === baseCurrency ? null : trimToNull(input.exchangeRate),
    vatAmount: normalizeAmount(trimToNull(input.vatAmount)) ?? '0.00',
    paymentMethod: input.paymentMethod ?? 'private_card',
    receiptKey: input.receiptKey ?? null,
    receipt: input.receipt ?? null,
    route: null,
    distanceKm: null,
    mileageRateId: null,
    ratePerKm: null,
  };
}

/** Mileage is always paid back, and has neither VAT nor a receipt. */
function buildMileageFields(input, baseCurrency) {
  const { mileageRateId = null, ratePerKm = null } = input;
  const distanceKm = trimToNull(input.distanceKm);
  const hasAmount = isDistance(distanceKm) && isFactor(ratePerKm);
  return {
    amountGross: hasAmount ? fromMinorUnits(multiplyFactors(distanceKm, ratePerKm)) : null,
    currency: baseCurrency,
    exchangeRate: null,
    vatAmount: '0.00',
    paymentMethod: 'cash',
    receiptKey: null,
    receipt: null,
    route: trimToNull(input.route),
    distanceKm,
    mileageRateId,
    ratePerKm,
  };
}

/** Null while the amount or the exchange rate is invalid, or the result exceeds decimal(12,2). */
function convertToBaseAmount({ amountGross, currency, exchangeRate }, baseCurrency) {
  if (!isPositiveAmount(amountGross)) return null;
  if (currency === baseCurrency) return amountGross;
  if (!isFactor(exchangeRate)) return null;
  const amount = fromMinorUnits(multiplyAmount(amountGross, exchangeRate));
  return isAmount(amount) ? amount : null;
}

/**
 * @param {object} input `LINE_FIELDS`, with the `receipt` and `ratePerKm` that its keys refer to.
 * @param {{ id: string, currency: string }} claim
 */
export function buildLine(input, claim) {
  const { id, kind = 'purchase', date = null, categoryId = null, description } = input;
  const buildFields = kind === 'mileage' ? buildMileageFields : buildPurchaseFields;
  const fields = buildFields(input, claim.currency);
  return {
    id,
    claimId: claim.id,
    kind,
    date,
    categoryId,
    description: trimToNull(description) ?? '',
    ...fields,
    convertedAmount: convertToBaseAmount(fields, claim.currency),
    duplicateReason: null,
  };
}

export function calculateVatAmount(amountGross, percentage) {
  return isPositiveAmount(amountGross) ? fromMinorUnits(extractTax(amountGross, percentage)) : null;
}

function checkVatAmount({ vatAmount, amountGross }) {
  if (!isAmount(vatAmount)) return 'invalid_amount';
  if (toMinorUnits(vatAmount) < 0) return 'vat_negative';
  const isOverGross =
    isPositiveAmount(amountGross) && toMinorUnits(vatAmount) > toMinorUnits(amountGross);
  return isOverGross ? 'vat_over_gross' : null;
}

function validatePurchase(line, baseCurrency) {
  const { amountGross, currency, exchangeRate } = line;
  const isRateInvalid = currency !== baseCurrency && !isFactor(exchangeRate);
  return collectErrors({
    amountGross:
      checkRequired(amountGross) ??
      checkAmount(amountGross) ??
      (isPositiveAmount(amountGross) ? null : 'amount_not_positive') ??
      (!isRateInvalid && line.convertedAmount === null && 'total_too_large'),
    currency: checkCurrency(currency),
    exchangeRate: isRateInvalid && (checkRequired(exchangeRate) ?? 'invalid_exchange_rate'),
    vatAmount: checkVatAmount(line),
  });
}

function validateMileage({ route, distanceKm, mileageRateId, amountGross }) {
  const isDistanceValid =
    isDistance(distanceKm) && (amountGross === null || isPositiveAmount(amountGross));
  return collectErrors({
    route: checkRequiredName(route),
    distanceKm: checkRequired(distanceKm) ?? (!isDistanceValid && 'invalid_distance'),
    mileageRateId: mileageRateId === null && 'rate_required',
  });
}

/** The rules of every save. A missing receipt blocks only the submission. */
export function validateLine(line, baseCurrency) {
  return [
    ...(line.kind === 'mileage' ? validateMileage(line) : validatePurchase(line, baseCurrency)),
    ...collectErrors({
      date: checkRequired(line.date),
      categoryId: line.categoryId === null && 'category_required',
      description: checkName(line.description),
    }),
  ];
}

export function isReceiptMissing({ kind, receiptKey, convertedAmount }) {
  if (kind === 'mileage' || receiptKey !== null || convertedAmount === null) return false;
  return toMinorUnits(convertedAmount) > toMinorUnits(RECEIPT_THRESHOLD);
}
