import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertProperty } from './support/assertProperty.js';
import { ACTOR } from './support/fixtures.js';
import { listDuplicateReasons } from '../src/claimDuplicates.js';
import { applyClaimCommand, findOpenRejection } from '../src/claimFlow.js';
import { calculateVatAmount, isReceiptMissing, PAYMENT_METHODS } from '../src/claimLines.js';
import { buildClaim, upsertLine, validateClaim } from '../src/claims.js';
import { listRatesInForce } from '../src/mileageRates.js';
import { fromMinorUnits, toMinorUnits } from '../src/money.js';

function createClaim(lineFields, id = 'claim') {
  const lines = lineFields.map((fields, index) => ({
    id: `line-${index}`,
    date: '2027-01-08',
    categoryId: 'meals',
    amountGross: '40.00',
    ...fields,
  }));
  return buildClaim({ id, title: 'Trade fair', currency: 'PLN', lines }, ACTOR);
}

function buildEuroFields(amountGross, exchangeRate = '4.25') {
  return { amountGross, currency: 'EUR', exchangeRate };
}

const MILEAGE_FIELDS = { kind: 'mileage', route: 'Konin', mileageRateId: 'car', ratePerKm: '1.15' };

const LINE_SAMPLES = fc.array(
  fc.record({
    minorUnits: fc.integer({ min: 1, max: 100_000_000 }),
    rateMillionths: fc.option(fc.integer({ min: 1, max: 20_000_000 })),
    paymentMethod: fc.constantFrom(...PAYMENT_METHODS),
  }),
  { maxLength: 40 },
);

function toLineFields({ minorUnits, rateMillionths, paymentMethod }) {
  const amountGross = fromMinorUnits(minorUnits);
  if (rateMillionths === null) return { amountGross, paymentMethod };
  return { ...buildEuroFields(amountGross, (rateMillionths / 1e6).toFixed(6)), paymentMethod };
}

/** An independent reference: it rounds by the first dropped digit. The product stays below 2^53. */
function sumRoundedSamples(samples) {
  return samples.reduce((sum, { minorUnits, rateMillionths }) => {
    const digits = String(minorUnits * (rateMillionths ?? 1e6)).padStart(7, '0');
    return sum + Number(digits.slice(0, -6)) + (digits.at(-6) >= '5' ? 1 : 0);
  }, 0);
}

test('totals any lines as the sum of the rounded lines', () => {
  assertProperty(LINE_SAMPLES, samples => {
    const claim = createClaim(samples.map(toLineFields));
    assert.equal(toMinorUnits(claim.totalGross), sumRoundedSamples(samples));
  });
});

test('pays back any lines except those paid by company card', () => {
  assertProperty(LINE_SAMPLES, samples => {
    const claim = createClaim(samples.map(toLineFields));
    const privateSamples = samples.filter(sample => sample.paymentMethod !== 'company_card');
    assert.equal(toMinorUnits(claim.reimbursableAmount), sumRoundedSamples(privateSamples));
  });
});

test('gives the same claim when lines are saved one by one, each twice', () => {
  assertProperty(LINE_SAMPLES, samples => {
    const claim = createClaim(samples.map(toLineFields));
    const savedLines = [...claim.lines, ...claim.lines];
    assert.deepEqual(savedLines.reduce(upsertLine, createClaim([])), claim);
  });
});

test('converts two lines of 10.10 EUR at 4.25 to 42.93 each and 85.86 in all', () => {
  const { lines, totalGross } = createClaim([buildEuroFields('10.10'), buildEuroFields('10.10')]);

  assert.deepEqual(
    [...lines.map(line => line.convertedAmount), totalGross],
    ['42.93', '42.93', '85.86'],
  );
});

test('converts exactly where the product exceeds 2^53', () => {
  assert.equal(
    createClaim([buildEuroFields('9999500000.01', '0.999999')]).totalGross,
    '9999490000.51',
  );
});

for (const [amountGross, isExpected] of [
  ['23.53', false],
  ['23.54', true],
]) {
  test(`needs ${isExpected ? 'a' : 'no'} receipt for ${amountGross} EUR at 4.25`, () => {
    const [line] = createClaim([buildEuroFields(amountGross)]).lines;

    assert.equal(isReceiptMissing(line), isExpected);
  });
}

test('rounds mileage half up', () => {
  assert.equal(createClaim([{ ...MILEAGE_FIELDS, distanceKm: '12.5' }]).totalGross, '14.38');
});

test('takes VAT out of the gross amount', () => {
  const amounts = [23, 8, 5, 0].map(percentage => calculateVatAmount('123.00', percentage));

  assert.deepEqual(amounts, ['23.00', '9.11', '5.86', '0.00']);
});

for (const [fields, field, code] of [
  [{ amountGross: '' }, 'amountGross', 'required'],
  [{ amountGross: '-1' }, 'amountGross', 'amount_not_positive'],
  [{ vatAmount: '-0.01' }, 'vatAmount', 'vat_negative'],
  [{ categoryId: null }, 'categoryId', 'category_required'],
  [buildEuroFields('1', '0'), 'exchangeRate', 'invalid_exchange_rate'],
  [buildEuroFields('1', '4.1234567'), 'exchangeRate', 'invalid_exchange_rate'],
  [{ ...MILEAGE_FIELDS, distanceKm: '1.234' }, 'distanceKm', 'invalid_distance'],
  [{ ...MILEAGE_FIELDS, distanceKm: '5', route: ' ' }, 'route', 'required'],
]) {
  test(`reports ${code} for ${field}=${JSON.stringify(fields[field])}`, () => {
    assert.deepEqual(validateClaim(createClaim([fields])), [{ field: `lines.0.${field}`, code }]);
  });
}

test("marks the line that matches one in the same person's other draft", () => {
  const claim = createClaim([{}, { amountGross: '5' }]);

  assert.deepEqual(listDuplicateReasons(claim, [claim, createClaim([{}], 'other')]), [
    'same_amount',
    null,
  ]);
});

test("ignores another person's matching line", () => {
  const otherClaim = { ...createClaim([{}], 'other'), userId: 'piotr' };

  assert.deepEqual(listDuplicateReasons(createClaim([{}]), [otherClaim]), [null]);
});

test('leaves a claim as it is when a command is applied again', () => {
  const claim = applyClaimCommand(createClaim([{}]), 'submit', { approverId: 'marta' }, ACTOR);

  assert.equal(applyClaimCommand(claim, 'submit', { approverId: 'marta' }, ACTOR), claim);
});

test('keeps the reason of a rejection open after a resubmission', () => {
  const input = { approverId: 'marta', reason: 'Wrong date' };
  const claim = ['submit', 'reject', 'submit'].reduce(
    (previous, action) => applyClaimCommand(previous, action, input, ACTOR),
    createClaim([{}]),
  );

  assert.equal(findOpenRejection(claim).reason, 'Wrong date');
});

test("picks each vehicle's latest started rate in the organisation's currency", () => {
  const rates = [
    { id: 'replaced', validFrom: '2023-01-17' },
    { id: 'current', validFrom: '2027-01-08' },
    { id: 'future', validFrom: '2027-01-09' },
    { id: 'archived', vehicle: 'Moped', active: false },
    { id: 'foreign', vehicle: 'Van', currency: 'EUR' },
  ].map(fields => ({
    vehicle: 'Car',
    validFrom: '2023-01-17',
    currency: 'PLN',
    active: true,
    ...fields,
  }));

  const ratesInForce = listRatesInForce(rates, { date: '2027-01-08', currency: 'PLN' });

  assert.deepEqual(
    ratesInForce.map(rate => rate.id),
    ['current'],
  );
});
