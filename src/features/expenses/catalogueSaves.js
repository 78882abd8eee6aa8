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
import { getChangedFields, hasFields } from '@parafa/domain/records';

import { buildCreate, buildUpdate } from '../../sync/changes';

function listChanges(entity, { id, record }, payload, localFields) {
  if (!record) return [buildCreate(entity, id, payload, { localFields })];
  return hasFields(payload) ? [buildUpdate(entity, record, payload)] : [];
}

export function prepareCategorySave(values, target, categories) {
  const category = buildExpenseCategory({ ...values, id: target.id }, {});
  const payload = getChangedFields(target.record ?? {}, category, EXPENSE_CATEGORY_FIELDS);
  return {
    label: category.name,
    changes: listChanges('expense_category', target, payload),
    errors: validateExpenseCategory(category, categories),
  };
}

export function prepareRateSave(values, target, { rates, currency }) {
  const ratePerKm = normalizeFactorInput(values.ratePerKm);
  const rate = buildMileageRate({ ...values, id: target.id, ratePerKm, currency }, {});
  const payload = getChangedFields(target.record ?? {}, rate, MILEAGE_RATE_FIELDS);
  return {
    label: rate.vehicle,
    changes: listChanges('mileage_rate', target, payload, { currency }),
    errors: validateMileageRate(rate, rates),
  };
}
