import { getClaimSearchValues } from '@parafa/domain/claims';
import { toMinorUnits } from '@parafa/domain/money';

import { DUPLICATE_REASON_SQL } from './duplicates.js';
import { toAmountSql, toBooleanSql } from '../../db/jsonColumns.js';
import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const LINE_JSON = `json_object(
  'id', line.id, 'claimId', claim_id, 'kind', kind, 'date', date, 'categoryId', category_id,
  'description', description, 'amountGross', ${toAmountSql('amount_gross')},
  'currency', line.currency, 'exchangeRate', exchange_rate,
  'vatAmount', ${toAmountSql('vat_amount')}, 'paymentMethod', payment_method,
  'receiptKey', receipt_key,
  'receipt', (SELECT json_object('fileKey', file_key, 'fileName', file_name, 'mimeType', mime_type,
    'sizeBytes', size_bytes, 'sha256', sha256) FROM files WHERE file_key = receipt_key),
  'route', route, 'distanceKm', distance_km, 'mileageRateId', mileage_rate_id,
  'ratePerKm', rate_per_km, 'convertedAmount', ${toAmountSql('converted_amount')},
  'duplicateReason', ${DUPLICATE_REASON_SQL})`;

const CLAIM_JSON = `json_object(
  'id', id, 'orgId', org_id, 'userId', user_id, 'title', title, 'status', status,
  'currency', currency, 'totalGross', ${toAmountSql('total_gross')},
  'reimbursableAmount', ${toAmountSql('reimbursable_amount')}, 'submittedAt', submitted_at,
  'approverId', approver_id, 'absentUserId', absent_user_id, 'rejectReason', reject_reason,
  'isInProcess', ${toBooleanSql('is_in_process')}, 'paidAt', paid_at, 'history', json(history),
  'createdAt', created_at, 'updatedAt', updated_at,
  'lines', (SELECT json_group_array(${LINE_JSON} ORDER BY line_order) FROM expense_lines AS line
   WHERE claim_id = expense_claims.id))`;

const CLAIM_LIST = {
  entity: 'expense_claim',
  recordSql: CLAIM_JSON,
  filters: {
    status: { anyOfColumn: 'expense_claims.status' },
    // `@userId` is the reader in the access predicate.
    claimantId: { sql: 'expense_claims.user_id = @claimantId', isSelective: true },
    approverId: { sql: 'expense_claims.approver_id = @approverId', isSelective: true },
  },
};

export function findClaim(database, id) {
  return database.getJson(`SELECT ${CLAIM_JSON} FROM expense_claims WHERE id = @id`, { id });
}

export function listClaims(database, user, query) {
  return listNewestFirst(database, user, CLAIM_LIST, query);
}

export function hasClaims(database, orgId) {
  const sql = 'SELECT 1 FROM expense_claims WHERE org_id = @orgId';
  return database.getValue(sql, { orgId }) !== undefined;
}

export function listClaimIdsAwaiting(database, approverId) {
  return database.getValues(
    "SELECT id FROM expense_claims WHERE approver_id = @approverId AND status = 'submitted'",
    { approverId },
  );
}

/** The submitted claims that a substitute holds for `absentUserId`. */
export function listClaimIdsDelegatedBy(database, { orgId, absentUserId }) {
  return database.getValues(
    `SELECT id FROM expense_claims
     WHERE org_id = @orgId AND status = 'submitted' AND absent_user_id = @absentUserId`,
    { orgId, absentUserId },
  );
}

/** Saves everything but `lines`. */
export function saveClaim(database, claim) {
  database.execute(
    `INSERT INTO expense_claims (id, org_id, user_id, title, status, currency, total_gross,
       reimbursable_amount, submitted_at, approver_id, absent_user_id, reject_reason, is_in_process, paid_at, history, created_at)
     VALUES (@id, @orgId, @userId, @title, @status, @currency, @totalGross,
       @reimbursableAmount, @submittedAt, @approverId, @absentUserId, @rejectReason, @isInProcess, @paidAt, @history, @createdAt)
     ON CONFLICT (id) DO UPDATE SET title = @title, status = @status, total_gross = @totalGross,
       reimbursable_amount = @reimbursableAmount, submitted_at = @submittedAt, approver_id = @approverId,
       absent_user_id = @absentUserId,
       reject_reason = @rejectReason, is_in_process = @isInProcess, paid_at = @paidAt, history = @history`,
    {
      ...claim,
      totalGross: toMinorUnits(claim.totalGross),
      reimbursableAmount: toMinorUnits(claim.reimbursableAmount),
      isInProcess: Number(claim.isInProcess),
      history: JSON.stringify(claim.history),
    },
  );
}

export function saveLines(database, { id, orgId, userId, lines }) {
  database.execute('DELETE FROM expense_lines WHERE claim_id = @id', { id });
  lines.forEach((line, order) =>
    database.execute(
      `INSERT INTO expense_lines (claim_id, line_order, id, org_id, user_id, kind, date, category_id,
         description, amount_gross, currency, exchange_rate, converted_amount, vat_amount, payment_method,
         receipt_key, receipt_sha256, route, distance_km, mileage_rate_id, rate_per_km)
       VALUES (@claimId, @order, @id, @orgId, @userId, @kind, @date, @categoryId,
         @description, @amountGross, @currency, @exchangeRate, @convertedAmount, @vatAmount, @paymentMethod,
         @receiptKey, @receiptSha256, @route, @distanceKm, @mileageRateId, @ratePerKm)`,
      {
        ...line,
        order,
        orgId,
        userId,
        amountGross: toMinorUnits(line.amountGross),
        convertedAmount: toMinorUnits(line.convertedAmount),
        vatAmount: toMinorUnits(line.vatAmount),
        receiptSha256: line.receipt?.sha256 ?? null,
      },
    ),
  );
}

export function indexClaim(database, claim) {
  updateSearchIndex(
    database,
    { entity: 'expense_claim', id: claim.id },
    getClaimSearchValues(claim),
  );
}

export function deleteClaimRow(database, id) {
  removeFromSearchIndex(database, { entity: 'expense_claim', id });
  database.execute('DELETE FROM expense_claims WHERE id = @id', { id });
}
