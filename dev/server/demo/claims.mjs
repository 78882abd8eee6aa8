import { calculateVatAmount } from '@parafa/domain/claimLines';

import { CLAIMS } from './claimRows.mjs';
import { createReceiptPdf } from './files/createReceiptPdf.mjs';
import { uploadFile } from './support/uploadFile.mjs';
import { createClaim, runClaimCommand } from '../../../server/src/modules/claims/service.js';
import { listAllExpenseCategories } from '../../../server/src/modules/expenseCategories/repository.js';
import { listAllMileageRates } from '../../../server/src/modules/mileageRates/repository.js';

const VEHICLE = 'Car over 900 cm³';

async function prepareLine(context, dataDirectory, { category, seller, vat = 0, ...fields }) {
  const { database, orgId } = context;
  const categoryId = listAllExpenseCategories(database, orgId).find(
    ({ name }) => name === category,
  ).id;
  if (fields.route) {
    const rate = listAllMileageRates(database, orgId).find(({ vehicle }) => vehicle === VEHICLE);
    return { ...fields, categoryId, kind: 'mileage', mileageRateId: rate.id };
  }

  const line = {
    currency: 'PLN',
    ...fields,
    categoryId,
    vatAmount: calculateVatAmount(fields.amountGross, vat),
  };
  if (!seller) return line;
  const receipt = await createReceiptPdf({ ...line, seller });
  return { ...line, receiptKey: await uploadFile(context, dataDirectory, receipt) };
}

export function planClaims({ timeline, dataDirectory, getId }) {
  for (const { key, title, by, daysAgo, lines, commands } of CLAIMS) {
    const id = getId('expense_claim', key);
    const date = timeline.formatDay(daysAgo);
    timeline.addAction({
      daysAgo,
      time: '17:20',
      by,
      prepareInput: context =>
        Promise.all(lines.map(line => prepareLine(context, dataDirectory, { ...line, date }))),
      runAction: (context, preparedLines) =>
        createClaim(context, { id, title, lines: preparedLines }),
    });
    for (const [commandDaysAgo, person, action, reason] of commands) {
      const runAction = context => runClaimCommand(context, id, { action, reason });
      timeline.addAction({ daysAgo: commandDaysAgo, time: '10:35', by: person, runAction });
    }
  }
}
