import { isFactor } from './decimals.js';
import { pickFields } from './records.js';
import { checkRequired, checkRequiredName, collectErrors } from './validation.js';

export const MILEAGE_RATE_FIELDS = ['vehicle', 'ratePerKm', 'validFrom', 'active'];

const RATE_FRACTION_DIGIT_COUNT = 4;

export function editMileageRate(rate, input) {
  const edited = { ...rate, ...pickFields(input, MILEAGE_RATE_FIELDS) };
  return { ...edited, vehicle: edited.vehicle.trim(), ratePerKm: edited.ratePerKm.trim() };
}

/** `input.currency` is the organisation's. */
export function buildMileageRate(input, { now }) {
  const { id, currency } = input;
  return editMileageRate({ id, currency, active: true, createdAt: now }, input);
}

function isSameVehicle(first, second) {
  return first.vehicle.toLowerCase() === second.vehicle.toLowerCase();
}

/** A rate in another currency dates from before the organisation changed its own. */
function isRateUsable(rate, currency) {
  return rate.active && rate.currency === currency;
}

function listRatesOfVehicle(rates, rate) {
  return rates.filter(other => isRateUsable(other, rate.currency) && isSameVehicle(other, rate));
}

/** For each vehicle, the rate with the latest start on or before `date`. */
export function listRatesInForce(rates, { date, currency }) {
  const startedRates = rates.filter(rate => isRateUsable(rate, currency) && rate.validFrom <= date);
  return startedRates.filter(rate =>
    listRatesOfVehicle(startedRates, rate).every(other => other.validFrom <= rate.validFrom),
  );
}

/** A saved line keeps the rate that it used until its date or its rate is changed. */
export function isStoredRateKept(line, savedLine) {
  return savedLine?.mileageRateId === line.mileageRateId && savedLine?.date === line.date;
}

/** @param {object[]} rates All of the organisation's. */
export function validateMileageRate(rate, rates) {
  const isDateUsed =
    rate.active &&
    listRatesOfVehicle(rates, rate).some(
      other => other.id !== rate.id && other.validFrom === rate.validFrom,
    );
  return collectErrors({
    vehicle: checkRequiredName(rate.vehicle),
    ratePerKm:
      checkRequired(rate.ratePerKm) ??
      (!isFactor(rate.ratePerKm, RATE_FRACTION_DIGIT_COUNT) && 'invalid_mileage_rate'),
    validFrom: checkRequired(rate.validFrom) ?? (isDateUsed && 'rate_date_in_use'),
  });
}
