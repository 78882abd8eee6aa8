import { MILEAGE_CATEGORY_NAMES } from '@parafa/domain/mileageCategory';

const CATEGORY_NAMES = [
  { pl: 'Noclegi', en: 'Accommodation' },
  { pl: 'Posiłki', en: 'Meals' },
  MILEAGE_CATEGORY_NAMES,
  { pl: 'Paliwo', en: 'Fuel' },
  { pl: 'Parking i opłaty', en: 'Parking and tolls' },
  { pl: 'Materiały biurowe', en: 'Office supplies' },
  { pl: 'Szkolenia i targi', en: 'Training and events' },
  { pl: 'Inne', en: 'Other' },
];

/** The Polish statutory caps of January 2023. */
const MILEAGE_CURRENCY = 'PLN';
const MILEAGE_VALID_FROM = '2023-01-17';
const MILEAGE_RATES = [
  { vehicle: { pl: 'Samochód do 900 cm³', en: 'Car up to 900 cm³' }, ratePerKm: '0.89' },
  { vehicle: { pl: 'Samochód powyżej 900 cm³', en: 'Car over 900 cm³' }, ratePerKm: '1.15' },
  { vehicle: { pl: 'Motocykl', en: 'Motorcycle' }, ratePerKm: '0.69' },
  { vehicle: { pl: 'Motorower', en: 'Moped' }, ratePerKm: '0.42' },
];

/** The categories of a new organisation, as input for `createExpenseCategory`. */
export function listDefaultCategories({ language }) {
  return CATEGORY_NAMES.map(name => ({ name: name[language] }));
}

/** As input for `createMileageRate`. An organisation with another currency starts with none. */
export function listDefaultMileageRates({ language, currency }) {
  if (currency !== MILEAGE_CURRENCY) return [];
  return MILEAGE_RATES.map(({ vehicle, ratePerKm }) => ({
    vehicle: vehicle[language],
    ratePerKm,
    validFrom: MILEAGE_VALID_FROM,
  }));
}
