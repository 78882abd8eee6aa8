import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';
import { addVersion } from '../support/files.js';
import { createComment, createCompany } from '../support/records.js';
import { pullChanges, pullChangesAfter } from '../support/sync.js';
import { ADMIN_APPROVAL, startDocumentProcess } from '../support/workflow.js';

const ID = randomUUID();
const WEEK = { from: '2027-01-11T00:00:00Z', to: '2027-01-18T00:00:00Z' };
const MONTH = { from: '2027-01-01', to: '2027-01-31' };
const QUERIES_BY_PATH = {
  '/bookings': [{ q: 'call' }, WEEK, { resourceId: ID, ...WEEK }, { bookedBy: ID }],
  '/events': [{ q: 'review' }, WEEK, { participantId: ID, ...WEEK }],
  '/resources': [{ q: 'room' }, { kind: 'room', active: true }],
  '/documents': [
    { q: 'oak' },
    { type: 'invoice' },
    { status: ['draft', 'in_workflow'] },
    { ownerId: ID },
    { counterpartyId: ID },
    { isUnpaidInvoice: true },
    { q: 'oak', type: 'invoice', status: 'draft' },
  ],
  '/comments': [{ targetType: 'document' }, { targetType: 'document', targetId: ID }],
  '/companies': [{ q: 'lis' }, { active: true }, { taxId: '5260250274' }],
  '/expenses': [
    { q: 'fair' },
    { status: ['submitted', 'approved'] },
    { claimantId: ID },
    { approverId: ID },
  ],
  '/expense-categories': [{ q: 'meals' }, { active: true }],
  '/mileage-rates': [],
  '/notifications': [{ isUnread: true }],
  '/tasks': [
    { q: 'oak' },
    { status: 'open' },
    { assigneeId: ID, status: 'open' },
    { creatorId: ID },
    { relatedType: 'document', relatedId: ID },
  ],
  '/contacts': [{ q: 'lis' }, { companyId: ID }],
  '/opportunities': [{ q: 'hotel' }, { companyId: ID }, { stage: 'won' }, { isOpen: true }],
  '/activities': [{ q: 'sample' }, { companyId: ID }, { contactId: ID }],
  '/products': [{ q: 'oak' }, { active: true, kind: 'service' }],
  '/search': [{ q: 'oak' }],
  '/account/sessions': [],
  '/templates': [{ q: 'invoice' }],
  '/users': [{ q: 'test' }],
  '/workflow/instances': [
    { q: 'oak' },
    { status: 'running' },
    { targetType: 'none' },
    { targetId: ID },
    { ownerId: ID },
    { assigneeId: ID },
  ],
  '/steps': [{ status: 'done' }],
};

/** The plan lines of every statement that the server executes during `sendRequests`. */
async function collectPlanLines(t, { database }, sendRequests) {
  const spies = ['getRow', 'getRows', 'getValue', 'getValues', 'getJson'].map(name =>
    t.mock.method(database, name),
  );
  await sendRequests();
  const calls = spies.flatMap(spy => spy.mock.calls);
  t.mock.restoreAll();

  assert.ok(calls.length > 0);
  return calls.flatMap(({ arguments: [sql, parameters = {}] }) =>
    database.connection
      .prepare(`EXPLAIN QUERY PLAN ${sql}`)
      .all(parameters)
      .map(({ detail }) => ({ detail, sql })),
  );
}

/** `json_each` and FTS5 report a virtual table scan, and `sync_epoch` has one row. */
function isFullScan({ detail }) {
  const isTableScan =
    detail.startsWith('SCAN') && !/VIRTUAL TABLE|CONSTANT ROW|sync_epoch|subquery/.test(detail);
  const isRowidRangeScan = /USING INTEGER PRIMARY KEY \(rowid[<>]/.test(detail);
  return isTableScan || isRowidRangeScan || detail.includes('AUTOMATIC');
}

async function createRecords({ admin, employee }) {
  const { document } = await startDocumentProcess({
    admin,
    starter: employee,
    steps: [ADMIN_APPROVAL],
  });
  await addVersion(employee, document);
  await createComment(employee, document);
  await createCompany(employee);
}

for (const role of ['employee', 'admin']) {
  for (const [path, queries] of Object.entries(QUERIES_BY_PATH)) {
    test(`lists ${path} for an ${role} without a full table scan`, async t => {
      const team = await createTeam(t);

      const planLines = await collectPlanLines(t, team.server, async () => {
        for (const query of [{}, ...queries]) await team[role].get(path, query).expect(200);
      });

      assert.deepEqual(planLines.filter(isFullScan), []);
    });
  }

  test(`lists a history for an ${role} without a full table scan`, async t => {
    const team = await createTeam(t);
    const { document } = await startDocumentProcess({ admin: team.admin, starter: team.employee });

    const planLines = await collectPlanLines(t, team.server, () =>
      team[role].get(`/history/document/${document.id}`).expect(200),
    );

    assert.deepEqual(planLines.filter(isFullScan), []);
  });

  test(`syncs an ${role} without a full table scan`, async t => {
    const team = await createTeam(t);

    const planLines = await collectPlanLines(t, team.server, async () => {
      await pullChangesAfter(team[role], () => createRecords(team));
      await pullChanges(team[role]);
    });

    assert.deepEqual(planLines.filter(isFullScan), []);
  });
}

for (const [path, query, indexName] of [
  ['/bookings', WEEK, 'bookings_by_start'],
  ['/bookings', { resourceId: ID, ...WEEK }, 'bookings_by_resource_and_start'],
  ['/events', WEEK, 'events_by_end'],
  ['/events', { participantId: ID, ...WEEK }, 'event_participants'],
  ['/documents', { status: 'rejected' }, 'documents_by_status'],
  ['/documents', { ownerId: ID, status: 'draft' }, 'documents_by_owner'],
  ['/documents', { counterpartyId: ID }, 'documents_by_counterparty'],
  ['/documents', { isUnpaidInvoice: true }, 'documents_by_unpaid_invoice'],
  ['/exports/documents', MONTH, 'documents_by_date'],
  ['/exports/month-end', MONTH, 'expense_lines_by_date_and_claim'],
  ['/comments', { targetType: 'document', targetId: ID }, 'comments_by_target'],
  ['/companies', { taxId: '5260250274' }, 'companies_by_tax_id'],
  ['/expenses', { claimantId: ID, status: 'draft' }, 'expense_claims_by_user'],
  ['/expenses', { approverId: ID, status: 'submitted' }, 'expense_claims_by_approver'],
  ['/notifications', { isUnread: true }, 'notifications_by_recipient'],
  ['/tasks', { assigneeId: ID, status: 'open' }, 'tasks_by_assignee'],
  ['/tasks', { creatorId: ID, status: 'open' }, 'tasks_by_creator'],
  ['/tasks', { relatedType: 'document', relatedId: ID }, 'tasks_by_related_record'],
  ['/team/documents', {}, 'documents_by_registration'],
  ['/team/processes', {}, 'steps_by_completion'],
  ['/team/tasks', {}, 'tasks_by_completion'],
  ['/contacts', { companyId: ID }, 'contacts_by_company'],
  ['/opportunities', { companyId: ID }, 'opportunities_by_company'],
  ['/opportunities', { stage: 'won' }, 'opportunities_by_stage'],
  ['/opportunities', { isOpen: true }, 'opportunities_by_is_open'],
  ['/activities', { companyId: ID }, 'activities_by_company'],
  ['/activities', { contactId: ID }, 'activities_by_contact'],
  ['/invoices/duplicate', { counterpartyId: ID, externalNumber: '1' }, 'documents_by_invoice_key'],
  ['/invoices/unpaid-counts', { today: '2027-01-10' }, 'documents_by_unpaid_invoice'],
  ['/reports/pipeline', {}, 'reported_opportunities_by_stage'],
  ['/reports/pipeline/opportunities', { currency: 'PLN' }, 'reported_opportunities_by_stage'],
  ['/reports/workflow', {}, 'finished_steps_by_date'],
  ['/reports/workflow/steps', { state: 'overdue' }, 'active_steps_by_due_at'],
  ['/workflow/instances', { targetId: ID }, 'processes_by_target'],
  ['/workflow/instances', { ownerId: ID, status: 'running' }, 'processes_by_owner'],
  ['/workflow/instances', { assigneeId: ID }, 'steps_by_assignee'],
]) {
  test(`filters ${path} through ${indexName}, not through all of the organisation's rows`, async t => {
    const { server, admin } = await createTeam(t);

    const planLines = await collectPlanLines(t, server, () => admin.get(path, query).expect(200));

    const details = planLines.map(line => line.detail).join('\n');
    assert.match(details, new RegExp(indexName));
    assert.doesNotMatch(details, /_by_org \(org_id=\?( AND rowid<\?)?\)/);
  });
}

for (const [role, path, query, indexName] of [
  ['admin', '/reports/spending', {}, 'approved_lines_by_category'],
  ['admin', '/reports/spending/lines', { categoryId: ID }, 'approved_lines_by_category'],
  ['approver', '/reports/spending/lines', {}, 'approved_lines_by_user'],
  [
    'approver',
    '/reports/pipeline/opportunities',
    { currency: 'PLN' },
    'reported_opportunities_by_owner',
  ],
  ['approver', '/reports/workflow/steps', { state: 'finished' }, 'finished_steps_by_assignee'],
  ['approver', '/reports/workflow/steps', { state: 'finished' }, 'finished_steps_by_requester'],
]) {
  test(`reads ${path} for an ${role} through ${indexName}`, async t => {
    const team = await createTeam(t);

    const planLines = await collectPlanLines(t, team.server, () =>
      team[role].get(path, query).expect(200),
    );

    assert.match(planLines.map(line => line.detail).join('\n'), new RegExp(indexName));
  });
}
