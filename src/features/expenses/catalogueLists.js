import { compareStrings, createNameComparator } from '../../entities/records/recordKeys';

const compareVehicles = createNameComparator(rate => rate.vehicle);

export const CATEGORY_LIST = {
  entity: 'expense_category',
  compare: createNameComparator(category => category.name),
};

export const RATE_LIST = {
  entity: 'mileage_rate',
  compare: (first, second) =>
    compareVehicles(first, second) || compareStrings(second.validFrom, first.validFrom),
};
