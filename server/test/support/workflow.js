import { getActiveStep } from '@parafa/domain/processes';
import { randomUUID } from 'node:crypto';

import { createRegisteredDocument } from './documents.js';

export const MANAGER_APPROVAL = {
  name: 'Manager',
  kind: 'approval',
  assigneeRole: 'approver',
  dueDays: 2,
};
export const ADMIN_APPROVAL = {
  name: 'Board',
  kind: 'approval',
  assigneeRole: 'admin',
  dueDays: 3,
};

export function buildTaskStep(assignee) {
  return { name: 'Book it', kind: 'task', assigneeUserId: assignee.id, dueDays: 1 };
}

export function postTemplate(client, fields = {}) {
  return client.post('/templates', {
    id: randomUUID(),
    name: 'Invoice approval',
    category: 'purchasing',
    steps: [MANAGER_APPROVAL, ADMIN_APPROVAL],
    ...fields,
  });
}

export async function createTemplate(admin, fields) {
  return (await postTemplate(admin, fields).expect(201)).body;
}

/** Without a `document`, the process has no target. */
export function postProcess(client, { template, document, ...fields }) {
  const target = document
    ? { targetType: 'document', targetId: document.id }
    : { targetType: 'none', title: 'New laptop' };
  return client.post('/workflow/instances', {
    id: randomUUID(),
    templateId: template.id,
    ...target,
    ...fields,
  });
}

export async function startProcess(client, options) {
  return (await postProcess(client, options).expect(201)).body;
}

/** Registers a document as `starter`, and starts a process with `steps` on it. */
export async function startDocumentProcess({
  admin,
  starter,
  steps = [MANAGER_APPROVAL, ADMIN_APPROVAL],
}) {
  const template = await createTemplate(admin, { steps });
  const document = await createRegisteredDocument(starter);
  return { template, document, process: await startProcess(starter, { template, document }) };
}

/** Sends `command` for the step that is active in `process`. */
export function postStepCommand(client, process, command, body = {}) {
  return client.post(`/steps/${getActiveStep(process).id}/${command}`, body);
}

export function postCancellation(client, process, reason = 'Duplicate') {
  return client.post(`/workflow/instances/${process.id}/cancel`, { reason });
}

export async function runStepCommand(client, process, command, body) {
  return (await postStepCommand(client, process, command, body).expect(200)).body;
}
