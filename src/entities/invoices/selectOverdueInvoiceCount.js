import { isPaymentOverdue } from '@parafa/domain/invoicePayments';
import { hasFinanceAccess } from '@parafa/domain/users';
import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from '../../sync/overlay';
import { selectCurrentUser } from '../users/useCurrentUser';

/** `(state, today)`: the cached overdue invoices that are the signed-in user's to pay. */
export const selectOverdueInvoiceCount = createSelector(
  [state => selectRecords(state, 'document'), selectCurrentUser, (_state, today) => today],
  (documents, user, today) =>
    hasFinanceAccess(user)
      ? documents.filter(document => isPaymentOverdue(document, today)).length
      : 0,
);
