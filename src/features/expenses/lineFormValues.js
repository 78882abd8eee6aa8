import { normalizeFactorInput } from '@parafa/domain/decimals';
import { listRatesInForce } from '@parafa/domain/mileageRates';
import { normalizeAmountInput } from '@parafa/domain/money';
import { pickFields } from '@parafa/domain/records';

const COPIED_FIELDS = [
  'kind',
  'date',
  'categoryId',
  'description',
  'currency',
  'paymentMethod',
  'receipt',
];

/** `claims` are the user's own, newest first. */
export function findLastLine(claims, isMatch) {
  return claims.flatMap(claim => [...claim.lines].reverse()).find(isMatch);
}

export function getDefaultValues({ today, currency, categoryId, paymentMethod, vehicle }) {
  return {
    kind: 'purchase',
    receipt: null,
    amountGross: '',
    currency,
    exchangeRate: '',
    vatAmount: '',
    vatPercentage: null,
    paymentMethod,
    route: '',
    distanceKm: '',
    vehicle,
    date: today,
    categoryId,
    description: '',
  };
}

/** The values that a saved line sets on top of the defaults. */
export function toFormValues(line, { rates, formatAmountInput, formatFactorInput }) {
  const commonValues = pickFields(line, COPIED_FIELDS);
  if (line.kind === 'mileage') {
    return {
      ...commonValues,
      route: line.route,
      distanceKm: formatFactorInput(line.distanceKm),
      vehicle: rates.find(rate => rate.id === line.mileageRateId)?.vehicle ?? null,
    };
  }
  return {
    ...commonValues,
    amountGross: formatAmountInput(line.amountGross),
    exchangeRate: formatFactorInput(line.exchangeRate),
    vatAmount: formatAmountInput(line.vatAmount),
  };
}

/** The rate of each vehicle on `date`. On its own date, `savedLine` keeps the rate that it used. */
export function listRateChoices(rates, { date, currency, savedLine }) {
  const ratesInForce = listRatesInForce(rates, { date, currency });
  const savedRate =
    savedLine?.date === date && rates.find(rate => rate.id === savedLine.mileageRateId);
  if (!savedRate) return ratesInForce;
  return [
    { ...savedRate, ratePerKm: savedLine.ratePerKm },
    ...ratesInForce.filter(rate => rate.vehicle !== savedRate.vehicle),
  ];
}

/** The input for `buildLine`. */
export function toLineInput(values, { id, rateChoices }) {
  const rate = rateChoices.find(({ vehicle }) => vehicle === values.vehicle);
  return {
    ...pickFields(values, [...COPIED_FIELDS, 'route']),
    id,
    amountGross: normalizeAmountInput(values.amountGross),
    vatAmount: normalizeAmountInput(values.vatAmount),
    exchangeRate: normalizeFactorInput(values.exchangeRate),
    distanceKm: normalizeFactorInput(values.distanceKm),
    mileageRateId: rate?.id,
    ratePerKm: rate?.ratePerKm,
  };
}

/** The form asks for a vehicle, and the date then decides its rate. */
export function toFormErrors(errors) {
  return errors.map(error =>
    error.field === 'mileageRateId' ? { ...error, field: 'vehicle' } : error,
  );
}
