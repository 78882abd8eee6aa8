import { splitIntoMonths } from '@parafa/domain/reports';

import { sumGroups, toAmountFigure, toAmountPage } from './figures.js';
import { groupBy } from './groupBy.js';
import { listSourceRows } from './listSourceRows.js';
import { getTeamCondition } from './scope.js';
import { getAccessPredicate } from '../../access/accessPredicate.js';

const CATEGORY_NAME_SQL = '(SELECT name FROM expense_categories WHERE id = category_id)';

const FROM_LINES = `
  FROM expense_lines AS line CROSS JOIN expense_claims ON expense_claims.id = claim_id
  WHERE line.org_id = @orgId AND line.date BETWEEN @from AND @to
    AND ${getTeamCondition('line.user_id')}
    AND expense_claims.status IN ('approved', 'paid') AND ${getAccessPredicate('expense_claim')}`;

/** @type {import('./listSourceRows.js').RowSource} */
const LINE_SOURCE = {
  fromSql: `${FROM_LINES} AND (@categoryId IS NULL OR category_id = @categoryId)`,
  columnsSql: `line.id, claim_id AS claimId, title AS claimTitle, line.user_id AS userId, line.date,
    ${CATEGORY_NAME_SQL} AS categoryName, coalesce(nullif(description, ''), route) AS description,
    converted_amount AS amount`,
  dateSql: 'line.date',
  sequenceSql: 'line.rowid',
  valueSql: 'converted_amount',
};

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

export function getSpendingReport(database, { period, currency, parameters }) {
  const groups = database.getRows(
    `SELECT category_id AS categoryId, ${CATEGORY_NAME_SQL} AS categoryName,
       substr(line.date, 1, 7) AS month, count(*) AS count, sum(converted_amount) AS total
     ${FROM_LINES} GROUP BY category_id, month`,
    parameters,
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

export function listSpendingLines(database, { currency, parameters }, query) {
  const { categoryId = null } = query;
  const page = listSourceRows(database, LINE_SOURCE, { ...parameters, categoryId }, query);
  return toAmountPage(page, currency);
}
