import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addTeam, createTeam } from '../support/createTeam.js';
import { getReport, listReportRows } from '../support/reports.js';
import { TEST_START_TIME } from '../support/startTestServer.js';
import {
  ADMIN_APPROVAL,
  buildTaskStep,
  createTemplate,
  MANAGER_APPROVAL,
  runStepCommand,
  startProcess,
} from '../support/workflow.js';

const HOUR_SECONDS = 3600;
const DECISION_HOURS = [1, 5, 30];
const REPORT_HOUR = 100;
const EMPTY_FIGURE = { count: 0, averageSeconds: null };

function setHour({ clock }, hour) {
  clock.setNow(Date.parse(TEST_START_TIME) + hour * HOUR_SECONDS * 1000);
}

function toFigure(hours) {
  const totalSeconds = hours.reduce((sum, hour) => sum + hour * HOUR_SECONDS, 0);
  return {
    count: hours.length,
    averageSeconds: hours.length > 0 ? Math.round(totalSeconds / hours.length) : null,
  };
}

/** Four processes start at hour 0. The manager, due in 48 hours, decides three; the board is due 72 hours later. */
async function createProcesses({ server, admin, approver, employee }) {
  const template = await createTemplate(admin);
  for (const hour of [...DECISION_HOURS, null]) {
    setHour(server, 0);
    const process = await startProcess(employee, { template });
    if (hour === null) continue;
    setHour(server, hour);
    await runStepCommand(approver, process, 'approve');
  }
  setHour(server, REPORT_HOUR);
}

test('averages the time from activation to decision for each step', async t => {
  const team = await createTeam(t);
  await createProcesses(team);

  const { templates } = await getReport(team.approver, 'workflow');

  assert.deepEqual(
    templates[0].steps.map(step => [step.name, step.finished]),
    [
      ['Manager', toFigure(DECISION_HOURS)],
      ['Board', EMPTY_FIGURE],
    ],
  );
});

test('counts only active steps past their due time as overdue', async t => {
  const team = await createTeam(t);
  await createProcesses(team);

  const { templates } = await getReport(team.approver, 'workflow');

  assert.deepEqual(
    templates[0].steps.map(step => step.overdue),
    [toFigure([REPORT_HOUR - 48]), toFigure([REPORT_HOUR - 1 - 72, REPORT_HOUR - 5 - 72])],
  );
});

test('counts a step in the period that it finished in', async t => {
  const team = await createTeam(t);
  await createProcesses(team);

  const { finished } = await getReport(team.approver, 'workflow', {
    from: '2027-01-13',
    to: '2027-01-13',
  });

  assert.deepEqual(finished, toFigure([30]));
});

test('lists steps that add up to each figure', async t => {
  const team = await createTeam(t);
  await createProcesses(team);
  await createProcesses(team);
  const report = await getReport(team.approver, 'workflow');
  const groups = report.templates.flatMap(template => [
    [template, { templateId: template.id }],
    ...template.steps.map(step => [step, { templateId: template.id, stepName: step.name }]),
  ]);

  for (const [figures, filters] of [[report, {}], ...groups]) {
    for (const state of ['finished', 'overdue']) {
      const rows = await listReportRows(team.approver, 'workflow/steps', { ...filters, state });

      assert.deepEqual(toFigure(rows.map(row => row.seconds / HOUR_SECONDS)), figures[state]);
    }
  }
});

test('summarises the steps of one state', async t => {
  const team = await createTeam(t);
  await createProcesses(team);

  const { count, averageSeconds } = await getReport(team.approver, 'workflow/steps/summary', {
    state: 'finished',
  });

  assert.deepEqual({ count, averageSeconds }, toFigure(DECISION_HOURS));
});

test('adds up the steps that finished on both sides of a local month boundary', async t => {
  const { server, admin, approver, employee } = await createTeam(t);
  const template = await createTemplate(admin);
  for (const time of ['2027-01-31T22:59:59.999Z', '2027-01-31T23:00:00.000Z']) {
    server.clock.setNow(time);
    await runStepCommand(approver, await startProcess(employee, { template }), 'approve');
  }

  assert.equal((await getReport(admin, 'workflow')).templates[0].steps[0].finished.count, 2);
});

test('counts a step once when a direct report both requested and holds it', async t => {
  const { admin, approver, employee } = await createTeam(t);
  const template = await createTemplate(admin, {
    steps: [buildTaskStep(employee), MANAGER_APPROVAL],
  });
  await runStepCommand(employee, await startProcess(employee, { template }), 'complete');

  assert.equal((await getReport(approver, 'workflow')).finished.count, 1);
});

test("reveals nothing of a direct report's process that the approver may not read", async t => {
  const { server, admin, approver, employee } = await createTeam(t);
  const template = await createTemplate(admin, { steps: [ADMIN_APPROVAL, ADMIN_APPROVAL] });
  await runStepCommand(admin, await startProcess(employee, { template }), 'approve');
  setHour(server, REPORT_HOUR);

  assert.equal((await getReport(admin, 'workflow')).templates.length, 1);
  assert.deepEqual((await getReport(approver, 'workflow')).templates, []);
  for (const state of ['finished', 'overdue']) {
    assert.deepEqual(await listReportRows(approver, 'workflow/steps', { state }), []);
  }
});

test('leaves out a readable process that no direct report requested or holds', async t => {
  const { admin, approver, colleague } = await createTeam(t);
  const process = await startProcess(colleague, { template: await createTemplate(admin) });
  await runStepCommand(approver, process, 'approve');

  assert.deepEqual((await getReport(approver, 'workflow')).templates, []);
});

test("reveals nothing of another organisation's steps", async t => {
  const team = await createTeam(t);
  await createProcesses(team);

  assert.deepEqual((await getReport(addTeam(team.server).admin, 'workflow')).templates, []);
});
