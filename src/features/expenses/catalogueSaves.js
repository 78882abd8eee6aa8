import { normalizeFactorInput } from '@parafa/domain/decimals';
import {
  buildExpenseCategory,
  EXPENSE_CATEGORY_FIELDS,
  validateExpenseCategory,
} from '@parafa/domain/expenseCategories';
import {
  buildMileageRate,
  MILEAGE_RATE_FIELDS,
  validateMileageRate,
} from '@parafa/domain/mileageRates';
import { pickFields } from '@parafa/domain/records';

import { buildFormChanges } from '../../sync/changes';

export function prepareCategorySave(values, target, categories) {
  const category = buildExpenseCategory({ ...values, id: target.id }, {});
  const fields = pickFields(category, EXPENSE_CATEGORY_FIELDS);
  return {
    label: category.name,
    changes: buildFormChanges('expense_category', fields, target),
    errors: validateExpenseCategory(category, categories),
  };
}

export function prepareRateSave(values, target, { rates, currency }) {
  const ratePerKm = normalizeFactorInput(values.ratePerKm);
  const rate = buildMileageRate({ ...values, id: target.id, ratePerKm, currency }, {});
  const fields = pickFields(rate, MILEAGE_RATE_FIELDS);
  return {
    label: rate.vehicle,
    changes: buildFormChanges('mileage_rate', fields, target, { localFields: { currency } }),
    errors: validateMileageRate(rate, rates),
  };
}
