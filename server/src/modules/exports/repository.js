import { FINANCE_CLAIM_STATUSES } from '@parafa/domain/claimFlow';
import { fromMinorUnits } from '@parafa/domain/money';
import { setImmediate } from 'node:timers/promises';

import { getAccessPredicate } from '../../access/accessPredicate.js';
import { parsePage } from '../../db/pages.js';
import { findCompany, listCompanies } from '../companies/repository.js';
import { listContacts } from '../contacts/repository.js';
import { listProducts } from '../products/repository.js';

const BATCH_SIZE = 200;

/*
 * The period queries select `isIncluded` instead of filtering by it, so that a batch visits at most
 * BATCH_SIZE rows however few of them the user may read. Documents take two index seeks, because
 * SQLite does not seek by a row value that ends in the rowid.
 */
const SELECT_DOCUMENT_BATCH = `
  SELECT documents.sequence, documents.id, register_no AS registerNo, type, title, description,
    iif(status = 'archived', previous_status, status) AS status, status = 'archived' AS isArchived,
    companies.name AS counterpartyName, companies.tax_id AS counterpartyTaxId, doc_date AS docDate,
    external_number AS externalNumber, amount_gross AS amountGross, currency, due_date AS dueDate,
    paid_at AS paidAt, registered_at AS registeredAt,
    (SELECT display_name FROM users WHERE users.id = documents.owner_id) AS ownerName,
    (SELECT display_name FROM users WHERE users.id = addressee_id) AS addresseeName,
    status <> 'draft' AND type = coalesce(@onlyType, type) AND ${getAccessPredicate('document')} AS isIncluded
  FROM documents LEFT JOIN companies ON companies.id = counterparty_id
  WHERE documents.sequence IN (
    SELECT sequence FROM (
      SELECT sequence FROM documents WHERE org_id = @orgId AND doc_date = @docDate AND sequence > @sequence
      ORDER BY sequence LIMIT @limit)
    UNION ALL
    SELECT sequence FROM (
      SELECT sequence FROM documents WHERE org_id = @orgId AND doc_date > @docDate AND doc_date <= @to
      ORDER BY doc_date, sequence LIMIT @limit))
  ORDER BY doc_date, documents.sequence LIMIT @limit`;

const SELECT_LINE_BATCH = `
  SELECT claim_id AS claimId, line_order AS lineOrder, date, title AS claimTitle, status, paid_at AS paidAt,
    description, route, distance_km AS distanceKm, amount_gross AS amountGross, vat_amount AS vatAmount,
    line.currency, exchange_rate AS exchangeRate, converted_amount AS convertedAmount,
    expense_claims.currency AS claimCurrency, payment_method AS paymentMethod, receipt_key AS receiptKey,
    (SELECT display_name FROM users WHERE users.id = line.user_id) AS claimantName,
    (SELECT name FROM expense_categories WHERE expense_categories.id = category_id) AS categoryName,
    status IN (SELECT value FROM json_each(@statuses)) AND ${getAccessPredicate('expense_claim')} AS isIncluded
  FROM expense_lines AS line CROSS JOIN expense_claims ON expense_claims.id = claim_id
  WHERE line.org_id = @orgId AND (date, claim_id, line_order) > (@date, @claimId, @lineOrder) AND date <= @to
  ORDER BY date, claim_id, line_order LIMIT @limit`;

/** Other requests run between batches. A batch's last row is the key from which the next starts. */
async function* readIncludedRows({ database, user }, sql, parameters) {
  let batch = [];
  do {
    const lastRow = batch.at(-1);
    batch = database.getRows(sql, {
      ...parameters,
      ...lastRow,
      ...user.accessParameters,
      limit: BATCH_SIZE,
    });
    yield* batch.filter(row => row.isIncluded);
    await setImmediate();
  } while (batch.length === BATCH_SIZE);
}

/** Other requests run between pages. */
async function* readList({ database, user }, listRecords) {
  let cursor;
  do {
    const page = parsePage(listRecords(database, user, { limit: BATCH_SIZE, cursor }));
    yield* page.items;
    cursor = page.nextCursor;
    await setImmediate();
  } while (cursor);
}

export function readCompanies(context) {
  return readList(context, listCompanies);
}

export function readProducts(context) {
  return readList(context, listProducts);
}

export async function* readContacts(context) {
  for await (const contact of readList(context, listContacts)) {
    yield { ...contact, companyTaxId: findCompany(context.database, contact.companyId)?.taxId };
  }
}

/** The numbered documents dated in the period, oldest first. */
export async function* readDocuments(context, { from, to, onlyType = null }) {
  const parameters = { docDate: from, sequence: 0, to, onlyType };
  for await (const row of readIncludedRows(context, SELECT_DOCUMENT_BATCH, parameters)) {
    yield {
      ...row,
      amountGross: row.amountGross === null ? null : fromMinorUnits(row.amountGross),
      isArchived: Boolean(row.isArchived),
    };
  }
}

/** The lines of approved and paid claims that are dated in the period, oldest first. */
export async function* readClaimLines(context, { from, to }) {
  const statuses = JSON.stringify(FINANCE_CLAIM_STATUSES);
  const parameters = { date: from, claimId: '', lineOrder: 0, to, statuses };
  for await (const row of readIncludedRows(context, SELECT_LINE_BATCH, parameters)) {
    yield {
      ...row,
      amountGross: fromMinorUnits(row.amountGross),
      vatAmount: fromMinorUnits(row.vatAmount),
      convertedAmount: fromMinorUnits(row.convertedAmount),
    };
  }
}
