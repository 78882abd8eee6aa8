import { isOpenStage, STAGES } from '@parafa/domain/opportunities';
import { getWinRate } from '@parafa/domain/reports';

import { sumGroups, toAmountFigure, toAmountPage } from './figures.js';
import { groupBy } from './groupBy.js';
import { listSourceRows } from './listSourceRows.js';
import { getTeamCondition } from './scope.js';
import { getAccessPredicate } from '../../access/accessPredicate.js';

/** Those closed in the period, and those that are open now and existed by its end. */
const FROM_OPPORTUNITIES = `
  FROM (
    SELECT sequence AS matched_sequence, closed_at AS dated_at FROM opportunities
    WHERE org_id = @orgId AND closed_at >= @start AND closed_at < @end AND ${getTeamCondition('owner_id')}
    UNION ALL
    SELECT sequence, created_at FROM opportunities
    WHERE org_id = @orgId AND is_open = 1 AND created_at < @end AND ${getTeamCondition('owner_id')}
  ) CROSS JOIN opportunities ON opportunities.sequence = matched_sequence
  WHERE ${getAccessPredicate('opportunity')}`;

/** @type {import('./listSourceRows.js').RowSource} */
const OPPORTUNITY_SOURCE = {
  fromSql: `${FROM_OPPORTUNITIES} AND currency = @currency
    AND stage IN (SELECT stages.value FROM json_each(@stages) AS stages)`,
  columnsSql: `id, title, (SELECT name FROM companies WHERE companies.id = company_id) AS companyName,
    owner_id AS ownerId, stage, opportunities.value AS amount`,
  dateSql: 'dated_at',
  sequenceSql: 'sequence',
  valueSql: 'opportunities.value',
};

function summarizeCurrency(currency, groups) {
  const sumStage = stage => sumGroups(groups.filter(group => group.stage === stage));
  return {
    currency,
    open: toAmountFigure(sumGroups(groups.filter(group => isOpenStage(group.stage)))),
    winRate: getWinRate(sumStage('won').count, sumStage('lost').count),
    stages: STAGES.map(stage => ({ stage, ...toAmountFigure(sumStage(stage)) })),
  };
}

export function getPipelineReport(database, { currency, parameters }) {
  const groups = database.getRows(
    `SELECT currency, stage, count(*) AS count, sum(opportunities.value) AS total ${FROM_OPPORTUNITIES}
     GROUP BY currency, stage ORDER BY currency != @currency, currency`,
    { ...parameters, currency },
  );
  const groupsByCurrency = groupBy(groups, group => group.currency);
  return { currencies: [...groupsByCurrency].map(entry => summarizeCurrency(...entry)) };
}

export function listPipelineOpportunities(database, { parameters }, query) {
  const { currency, stage = STAGES } = query;
  const filters = { currency, stages: JSON.stringify(stage) };
  const page = listSourceRows(database, OPPORTUNITY_SOURCE, { ...parameters, ...filters }, query);
  return toAmountPage(page, currency);
}
