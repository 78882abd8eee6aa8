import { setImmediate } from 'node:timers/promises';

import { sumGroups, toDurationFigure } from './figures.js';
import { groupBy } from './groupBy.js';
import { getRowsSql, listSourceRows, sumSourceRows } from './rowSources.js';
import { splitScopeIntoMonths } from './scope.js';
import { getAccessPredicate } from '../../access/accessPredicate.js';
import { DIRECT_REPORT_IDS_SQL } from '../team/repository.js';

const FILTER_CONDITION = `(@stepName IS NULL OR name = @stepName)
  AND (@templateId IS NULL OR template_id = @templateId)`;
const READABLE_CONDITION = `(SELECT ${getAccessPredicate('process')} FROM processes WHERE id = process_id)`;

/** The steps that a direct report holds, and the other steps of the processes that one requested. */
const TEAM_CONDITIONS = [
  `assignee_id IN ${DIRECT_REPORT_IDS_SQL}`,
  `requester_id IN ${DIRECT_REPORT_IDS_SQL} AND (assignee_id IN ${DIRECT_REPORT_IDS_SQL}) IS NOT TRUE`,
].map(sql => `${sql} AND ${READABLE_CONDITION}`);

/** For each state: which steps have it, their date, and the seconds that they took or are late by. */
const STEP_STATES = {
  finished: {
    conditionSql: 'finished_at BETWEEN @first AND @last',
    dateSql: 'finished_at',
    valueSql: 'duration_seconds',
  },
  overdue: {
    conditionSql: "org_id = @orgId AND status = 'active' AND due_at <= @last AND due_at < @now",
    dateSql: 'due_at',
    valueSql: 'unixepoch(@now) - unixepoch(due_at)',
  },
};

/** @returns {import('./rowSources.js').RowSource} */
function getStepSource({ isAdmin, parameters }, { state, templateId = null, stepName = null }) {
  const { conditionSql, dateSql, valueSql } = STEP_STATES[state];
  const scopeConditions = isAdmin ? ['org_id = @orgId'] : TEAM_CONDITIONS;
  return {
    table: 'steps',
    conditions: scopeConditions.map(sql => `${conditionSql} AND ${FILTER_CONDITION} AND ${sql}`),
    dateSql,
    valueSql,
    parameters: { ...parameters, templateId, stepName },
  };
}

/** Steps are grouped by name, which survives a reordering of the template. */
function listStepGroups(database, scope, state) {
  const source = getStepSource(scope, { state });
  const groups = database.getRows(
    `SELECT template_id AS templateId, (SELECT name FROM templates WHERE id = template_id) AS templateName,
       name AS stepName, min(step_order) AS stepOrder, count(*) AS count, sum(value) AS total
     FROM ${getRowsSql(source, ['template_id', 'name', 'step_order'])} GROUP BY template_id, name`,
    source.parameters,
  );
  return groups.map(group => ({ ...group, state }));
}

function summarizeGroups(groups) {
  const sumState = state => sumGroups(groups.filter(group => group.state === state));
  return {
    finished: toDurationFigure(sumState('finished')),
    overdue: toDurationFigure(sumState('overdue')),
  };
}

function summarizeTemplate(groups) {
  const orderedGroups = groups.toSorted(
    (first, second) =>
      first.stepOrder - second.stepOrder || first.stepName.localeCompare(second.stepName),
  );
  const groupsByName = groupBy(orderedGroups, group => group.stepName);
  return {
    id: groups[0].templateId,
    name: groups[0].templateName,
    ...summarizeGroups(groups),
    steps: [...groupsByName].map(([name, stepGroups]) => ({
      name,
      ...summarizeGroups(stepGroups),
    })),
  };
}

function compareTemplates(first, second) {
  return (
    second.overdue.count - first.overdue.count ||
    second.finished.count - first.finished.count ||
    first.id.localeCompare(second.id)
  );
}

/** Other requests run between months. A finished step never changes, so none is counted twice. */
async function listFinishedGroups(database, scope) {
  const groups = [];
  for (const monthScope of splitScopeIntoMonths(database, scope)) {
    await setImmediate();
    groups.push(...listStepGroups(database, monthScope, 'finished'));
  }
  return groups;
}

export async function getWorkflowReport(database, scope) {
  const groups = [
    ...(await listFinishedGroups(database, scope)),
    ...listStepGroups(database, scope, 'overdue'),
  ];
  const groupsByTemplate = groupBy(groups, group => group.templateId);
  return {
    ...summarizeGroups(groups),
    templates: [...groupsByTemplate.values()].map(summarizeTemplate).sort(compareTemplates),
  };
}

export function listWorkflowSteps(database, scope, query) {
  const source = getStepSource(scope, query);
  const columnsSql = `id, process_id AS processId, name, assignee_id AS assigneeId,
    (SELECT title FROM processes WHERE id = process_id) AS processTitle,
    ${source.dateSql} AS at, ${source.valueSql} AS seconds`;
  return { state: query.state, ...listSourceRows(database, source, columnsSql, query) };
}

export function summarizeWorkflowSteps(database, scope, query) {
  const group = sumSourceRows(database, getStepSource(scope, query));
  return { state: query.state, ...toDurationFigure(group) };
}
