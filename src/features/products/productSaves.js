import { normalizeAmountInput } from '@parafa/domain/money';
import { editProduct, PRODUCT_FIELDS, toCodeKey, validateProduct } from '@parafa/domain/products';
import { pickFields } from '@parafa/domain/records';

import { buildFormChanges } from '../../sync/changes';

const STANDARD_VAT_RATE = '23';

export function toProductValues(product, { formatAmountInput, formatNumber }) {
  return {
    kind: product?.kind ?? 'product',
    name: product?.name ?? '',
    code: product?.code ?? '',
    unit: product?.unit ?? '',
    netPrice: product ? formatAmountInput(product.netPrice) : '',
    vatRate: product ? formatNumber(product.vatRate) : STANDARD_VAT_RATE,
  };
}

export function parsePrice({ netPrice, vatRate }) {
  return {
    netPrice: normalizeAmountInput(netPrice),
    vatRate: normalizeAmountInput(vatRate),
  };
}

/** @param {object[]} cachedProducts The server checks the code against all the others. */
export function prepareProductSave(values, { id, record }, cachedProducts) {
  const product = editProduct({ id, ...record }, { ...values, ...parsePrice(values) });
  const codeOwner = cachedProducts.find(({ code }) => toCodeKey(code) === toCodeKey(product.code));
  const changes = buildFormChanges('product', pickFields(product, PRODUCT_FIELDS), { id, record });
  return {
    label: product.name,
    changes,
    errors: validateProduct(product, codeOwner?.id),
  };
}
