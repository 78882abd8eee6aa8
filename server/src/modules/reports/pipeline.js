import { isOpenStage, STAGES } from '@parafa/domain/opportunities';
import { getWinRate } from '@parafa/domain/reports';

import { sumGroups, toAmountFigure, toAmountPage } from './figures.js';
import { groupBy } from './groupBy.js';
import { getRowsSql, listSourceRows, sumSourceRows } from './rowSources.js';
import { DIRECT_REPORT_IDS_SQL } from '../team/repository.js';

const OPPORTUNITY_COLUMNS_SQL = `id, title, owner_id AS ownerId, stage, value AS amount,
  (SELECT name FROM companies WHERE companies.id = company_id) AS companyName`;

/** Those that are open now and existed by the period's end, and those closed in the period. */
const PERIOD_CONDITIONS = [
  'stage IN (SELECT value FROM json_each(@openStages)) AND reported_at <= @last',
  'stage IN (SELECT value FROM json_each(@closedStages)) AND reported_at BETWEEN @first AND @last',
];

/** @returns {import('./rowSources.js').RowSource} */
function getOpportunitySource({ isAdmin, parameters }, { currency = null, stage = STAGES } = {}) {
  const scopeSql = isAdmin ? 'org_id = @orgId' : `owner_id IN ${DIRECT_REPORT_IDS_SQL}`;
  return {
    table: 'opportunities',
    conditions: PERIOD_CONDITIONS.map(
      sql => `${scopeSql} AND ${sql} AND (@currency IS NULL OR currency = @currency)`,
    ),
    dateSql: 'reported_at',
    valueSql: 'value',
    parameters: {
      ...parameters,
      currency,
      openStages: JSON.stringify(stage.filter(isOpenStage)),
      closedStages: JSON.stringify(stage.filter(name => !isOpenStage(name))),
    },
  };
}

function summarizeCurrency(currency, groups) {
  const sumStage = stage => sumGroups(groups.filter(group => group.stage === stage));
  return {
    currency,
    open: toAmountFigure(sumGroups(groups.filter(group => isOpenStage(group.stage)))),
    winRate: getWinRate(sumStage('won').count, sumStage('lost').count),
    stages: STAGES.map(stage => ({ stage, ...toAmountFigure(sumStage(stage)) })),
  };
}

export function getPipelineReport(database, scope) {
  const source = getOpportunitySource(scope);
  const groups = database.getRows(
    `SELECT currency, stage, count(*) AS count, sum(value) AS total
     FROM ${getRowsSql(source, ['currency', 'stage'])}
     GROUP BY currency, stage ORDER BY currency != @baseCurrency, currency`,
    { ...source.parameters, baseCurrency: scope.currency },
  );
  const groupsByCurrency = groupBy(groups, group => group.currency);
  return { currencies: [...groupsByCurrency].map(entry => summarizeCurrency(...entry)) };
}

export function listPipelineOpportunities(database, scope, query) {
  const source = getOpportunitySource(scope, query);
  const page = listSourceRows(database, source, OPPORTUNITY_COLUMNS_SQL, query);
  return toAmountPage(page, query.currency);
}

export function summarizePipelineOpportunities(database, scope, query) {
  const group = sumSourceRows(database, getOpportunitySource(scope, query));
  return { currency: query.currency, ...toAmountFigure(group) };
}
