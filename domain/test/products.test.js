import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getGrossPrice, validatePrice } from '../src/products.js';

for (const [netPrice, vatRate, grossPrice] of [
  ['100.00', '23.00', '123.00'],
  ['0.50', '23.00', '0.62'],
  ['0.10', '5.00', '0.11'],
  ['0.09', '5.00', '0.09'],
  ['19.99', '0.00', '19.99'],
  ['8000000000.50', '23.00', '9840000000.62'],
]) {
  test(`rounds ${netPrice} at ${vatRate}% half up to ${grossPrice}`, () => {
    assert.equal(getGrossPrice({ netPrice, vatRate }), grossPrice);
  });
}

for (const [field, value, code] of [
  ['netPrice', '', 'required'],
  ['netPrice', '1.234', 'invalid_amount'],
  ['netPrice', '-1.00', 'negative_amount'],
  ['netPrice', '9999999999.99', 'price_too_large'],
  ['vatRate', '-1', 'invalid_vat_rate'],
  ['vatRate', '100', 'invalid_vat_rate'],
  ['vatRate', 'zw', 'invalid_vat_rate'],
]) {
  test(`rejects ${field}="${value}" as ${code}`, () => {
    const errors = validatePrice({ netPrice: '10.00', vatRate: '23.00', [field]: value });

    assert.deepEqual(errors, [{ field, code }]);
  });
}
