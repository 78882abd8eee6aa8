import { LINE_FIELDS } from '@parafa/domain/claimLines';
import { isStoredRateKept, listRatesInForce } from '@parafa/domain/mileageRates';
import { pickFields } from '@parafa/domain/records';
import { collectErrors } from '@parafa/domain/validation';
import { randomUUID } from 'node:crypto';

import { listAllExpenseCategories } from '../expenseCategories/repository.js';
import { findOwnFile } from '../files/repository.js';
import { listAllMileageRates } from '../mileageRates/repository.js';

/**
 * Looks up the records that a line names. What a saved line already uses stays valid after an
 * admin archives or changes it.
 *
 * @param {{ currency: string, lines?: object[] }} savedClaim
 */
export function createLineResolver(context, { currency, lines: savedLines = [] }) {
  const { database, orgId } = context;
  const categories = listAllExpenseCategories(database, orgId);
  const savedLinesById = new Map(savedLines.map(line => [line.id, line]));

  function findRatePerKm(line) {
    const savedLine = savedLinesById.get(line.id);
    if (isStoredRateKept(line, savedLine)) return savedLine.ratePerKm;
    const rates = listRatesInForce(listAllMileageRates(database, orgId), { ...line, currency });
    return rates.find(rate => rate.id === line.mileageRateId)?.ratePerKm;
  }

  /** The input for `buildLine`. */
  function resolveLine(input) {
    const line = { id: randomUUID(), ...pickFields(input, LINE_FIELDS) };
    return {
      ...line,
      receipt: line.receiptKey ? findOwnFile(context, line.receiptKey) : null,
      ratePerKm: line.mileageRateId ? findRatePerKm(line) : null,
    };
  }

  function isCategoryAvailable({ id, categoryId }) {
    if (savedLinesById.get(id)?.categoryId === categoryId) return true;
    return categories.some(category => category.id === categoryId && category.active);
  }

  function validateReferences(line) {
    return collectErrors({
      categoryId: line.categoryId !== null && !isCategoryAvailable(line) && 'not_found',
      receiptKey: line.receiptKey !== null && line.receipt === null && 'not_found',
      mileageRateId: line.mileageRateId !== null && line.ratePerKm === null && 'rate_not_in_force',
    });
  }

  return { resolveLine, validateReferences };
}
