import { multiplyByPercentage } from './decimals.js';
import { fromMinorUnits, isAmount, normalizeAmount, toMinorUnits } from './money.js';
import { pickFields } from './records.js';
import { checkRequired, checkRequiredName, collectErrors } from './validation.js';

export const PRODUCT_KINDS = ['product', 'service'];
export const PRODUCT_FIELDS = ['code', 'name', 'kind', 'unit', 'netPrice', 'vatRate', 'active'];

/** 100.00%, in the hundredths of a percent that `toMinorUnits` gives for a rate. */
const FULL_RATE = 10_000;

export function editProduct(product, input) {
  const edited = { ...product, ...pickFields(input, PRODUCT_FIELDS) };
  return {
    ...edited,
    code: edited.code.trim(),
    name: edited.name.trim(),
    unit: edited.unit.trim(),
    netPrice: normalizeAmount(edited.netPrice),
    vatRate: normalizeAmount(edited.vatRate),
  };
}

export function buildProduct(input, { now }) {
  return editProduct({ id: input.id, kind: 'product', active: true, createdAt: now }, input);
}

/** Two codes are the same when their keys are equal. */
export function toCodeKey(code) {
  return code.normalize('NFC').toLowerCase();
}

/** `netPrice` × `vatRate`%, rounded half up. Both must be valid. */
export function getVatAmount({ netPrice, vatRate }) {
  return fromMinorUnits(multiplyByPercentage(netPrice, vatRate));
}

export function getGrossPrice(product) {
  return fromMinorUnits(toMinorUnits(product.netPrice) + toMinorUnits(getVatAmount(product)));
}

function isVatRate(vatRate) {
  return isAmount(vatRate) && toMinorUnits(vatRate) >= 0 && toMinorUnits(vatRate) < FULL_RATE;
}

function checkNetPrice({ netPrice, vatRate }) {
  if (!isAmount(netPrice)) return 'invalid_amount';
  if (toMinorUnits(netPrice) < 0) return 'negative_amount';
  const isGrossTooLarge = isVatRate(vatRate) && !isAmount(getGrossPrice({ netPrice, vatRate }));
  return isGrossTooLarge ? 'price_too_large' : null;
}

export function validatePrice({ netPrice, vatRate }) {
  return collectErrors({
    netPrice: checkRequired(netPrice) ?? checkNetPrice({ netPrice, vatRate }),
    vatRate: checkRequired(vatRate) ?? (!isVatRate(vatRate) && 'invalid_vat_rate'),
  });
}

/** @param {string} [codeOwnerId] The id of the product that already has this code, if any. */
export function validateProduct(product, codeOwnerId) {
  const isCodeUsed = codeOwnerId !== undefined && codeOwnerId !== product.id;
  return [
    ...collectErrors({
      name: checkRequiredName(product.name),
      code: checkRequiredName(product.code) ?? (isCodeUsed && 'code_in_use'),
      unit: checkRequiredName(product.unit),
    }),
    ...validatePrice(product),
  ];
}

export function getProductSearchValues(product) {
  return [product.name, product.code];
}
