import { sumGroups, toDurationFigure } from './figures.js';
import { groupBy } from './groupBy.js';
import { listSourceRows } from './listSourceRows.js';
import { getTeamCondition } from './scope.js';
import { getAccessPredicate } from '../../access/accessPredicate.js';

/** For each state: which steps have it, their date, and the seconds that they took or are late by. */
const STEP_STATES = {
  finished: {
    conditionSql: 'steps.finished_at >= @start AND steps.finished_at < @end',
    dateSql: 'steps.finished_at',
    valueSql: 'unixepoch(steps.finished_at) - unixepoch(activated_at)',
  },
  overdue: {
    conditionSql: "steps.status = 'active' AND due_at < min(@now, @end)",
    dateSql: 'due_at',
    valueSql: 'unixepoch(@now) - unixepoch(due_at)',
  },
};

/** @returns {import('./listSourceRows.js').RowSource} */
function getStepSource(state) {
  const { conditionSql, dateSql, valueSql } = STEP_STATES[state];
  return {
    fromSql: `FROM steps CROSS JOIN processes ON processes.id = process_id
      WHERE steps.org_id = @orgId AND ${conditionSql}
        AND (@stepName IS NULL OR steps.name = @stepName)
        AND (@templateId IS NULL OR template_id = @templateId)
        AND (${getTeamCondition('assignee_id')} OR ${getTeamCondition('requester_id')})
        AND ${getAccessPredicate('process')}`,
    columnsSql: `steps.id, process_id AS processId, title AS processTitle, steps.name,
      assignee_id AS assigneeId, ${dateSql} AS at, ${valueSql} AS seconds`,
    dateSql,
    sequenceSql: 'steps.sequence',
    valueSql,
  };
}

/** Steps are grouped by name, which survives a reordering of the template. */
function listStepGroups(database, state, parameters) {
  const { fromSql, valueSql } = getStepSource(state);
  const groups = database.getRows(
    `SELECT template_id AS templateId, (SELECT name FROM templates WHERE id = template_id) AS templateName,
       steps.name AS stepName, min(step_order) AS stepOrder, count(*) AS count, sum(${valueSql}) AS total
     ${fromSql} GROUP BY template_id, steps.name`,
    { ...parameters, stepName: null, templateId: null },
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
  const orderedGroups = groups.toSorted((first, second) => first.stepOrder - second.stepOrder);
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
  return second.overdue.count - first.overdue.count || second.finished.count - first.finished.count;
}

export function getWorkflowReport(database, { parameters }) {
  const groups = Object.keys(STEP_STATES).flatMap(state =>
    listStepGroups(database, state, parameters),
  );
  const groupsByTemplate = groupBy(groups, group => group.templateId);
  return {
    ...summarizeGroups(groups),
    templates: [...groupsByTemplate.values()].map(summarizeTemplate).sort(compareTemplates),
  };
}

export function listWorkflowSteps(database, { parameters }, query) {
  const { state, templateId = null, stepName = null } = query;
  const filters = { templateId, stepName };
  const page = listSourceRows(database, getStepSource(state), { ...parameters, ...filters }, query);
  return { ...page, state, summary: page.summary && toDurationFigure(page.summary) };
}
