import { splitIntoMonths } from '@parafa/domain/reports';

import { sumGroups, toAmountFigure, toAmountPage } from './figures.js';
import { groupBy } from './groupBy.js';
import { getRowsSql, listSourceRows, sumSourceRows } from './rowSources.js';
import { DIRECT_REPORT_IDS_SQL } from '../team/repository.js';

const CATEGORY_NAME_SQL = '(SELECT name FROM expense_categories WHERE id = category_id)';
const LINE_COLUMNS_SQL = `id, claim_id AS claimId, user_id AS userId, date,
  (SELECT title FROM expense_claims WHERE id = claim_id) AS claimTitle, ${CATEGORY_NAME_SQL} AS categoryName,
  coalesce(nullif(description, ''), route) AS description, converted_amount AS amount`;

const ORGANISATION_CONDITION = `category_id IN (
  SELECT id FROM expense_categories WHERE org_id = @orgId AND id = coalesce(@categoryId, id))`;
/** A manager reads every approved claim of a direct report, so it needs no access predicate. */
const TEAM_CONDITION = `user_id IN ${DIRECT_REPORT_IDS_SQL} AND (@categoryId IS NULL OR category_id = @categoryId)`;

/** @returns {import('./rowSources.js').RowSource} */
function getLineSource({ period, isAdmin, parameters }, { categoryId = null } = {}) {
  const scopeSql = isAdmin ? ORGANISATION_CONDITION : TEAM_CONDITION;
  return {
    table: 'expense_lines',
    conditions: [`is_approved AND date BETWEEN @first AND @last AND ${scopeSql}`],
    dateSql: 'date',
    valueSql: 'converted_amount',
    parameters: { ...parameters, first: period.from, last: period.to, categoryId },
  };
}

function summarizeGroups(groups, period) {
  const groupsByMonth = groupBy(groups, group => group.month);
  return {
    ...toAmountFigure(sumGroups(groups)),
    months: splitIntoMonths(period).map(month => ({
      ...month,
      ...toAmountFigure(sumGroups(groupsByMonth.get(month.month) ?? [])),
    })),
  };
}

export function getSpendingReport(database, scope) {
  const { period, currency } = scope;
  const source = getLineSource(scope);
  // Days are in index order, so summing them first leaves few rows to sort by month.
  const groups = database.getRows(
    `SELECT category_id AS categoryId, ${CATEGORY_NAME_SQL} AS categoryName,
       substr(date, 1, 7) AS month, sum(count) AS count, sum(total) AS total
     FROM (SELECT category_id, date, count(*) AS count, sum(value) AS total
       FROM ${getRowsSql(source, ['category_id', 'date'])} GROUP BY category_id, date)
     GROUP BY category_id, month`,
    source.parameters,
  );
  const categories = [...groupBy(groups, group => group.categoryId).values()]
    .sort((first, second) => sumGroups(second).total - sumGroups(first).total)
    .map(categoryGroups => ({
      id: categoryGroups[0].categoryId,
      name: categoryGroups[0].categoryName,
      ...summarizeGroups(categoryGroups, period),
    }));
  return { currency, ...summarizeGroups(groups, period), categories };
}

export function listSpendingLines(database, scope, query) {
  const page = listSourceRows(database, getLineSource(scope, query), LINE_COLUMNS_SQL, query);
  return toAmountPage(page, scope.currency);
}

export function summarizeSpendingLines(database, scope, query) {
  const group = sumSourceRows(database, getLineSource(scope, query));
  return { currency: scope.currency, ...toAmountFigure(group) };
}
