import { getActiveStep } from '@parafa/domain/processes';

import { EVERYONE, OWNER_MANAGER_ADMIN, OWNER_PARTICIPANT_ADMIN } from './actors.js';
import { buildPeriod, createBooking, createEvent, createResource } from '../../support/calendar.js';
import { createClaim, createRate, postCategory, runClaimCommand } from '../../support/claims.js';
import { createActivity, createContact, createOpportunity } from '../../support/crm.js';
import { createDraft, createRegisteredDocument, postSharing } from '../../support/documents.js';
import { addVersion, uploadFile } from '../../support/files.js';
import { createProduct } from '../../support/products.js';
import { createComment, createCompany } from '../../support/records.js';
import { completeTask, createTask } from '../../support/tasks.js';
import { buildTaskStep, createTemplate, startProcess } from '../../support/workflow.js';

const FINANCE_READERS = [...OWNER_MANAGER_ADMIN, 'accountant'];

/** Who may read each record of the fixture. Everyone in its organisation reads the others. */
const READERS = {
  draft: ['employee'],
  draftVersion: ['employee'],
  unattachedFile: ['employee'],
  contract: OWNER_MANAGER_ADMIN,
  contractVersion: OWNER_MANAGER_ADMIN,
  comment: OWNER_MANAGER_ADMIN,
  archivedDocument: OWNER_MANAGER_ADMIN,
  invoice: FINANCE_READERS,
  paidInvoice: FINANCE_READERS,
  addressedDocument: OWNER_PARTICIPANT_ADMIN,
  sharedDocument: [...OWNER_MANAGER_ADMIN, 'participant'],
  processDocument: OWNER_MANAGER_ADMIN,
  approvalProcess: OWNER_MANAGER_ADMIN,
  approvalStep: OWNER_MANAGER_ADMIN,
  taskProcess: OWNER_PARTICIPANT_ADMIN,
  taskStep: OWNER_PARTICIPANT_ADMIN,
  draftClaim: ['employee'],
  submittedClaim: OWNER_MANAGER_ADMIN,
  approvedClaim: FINANCE_READERS,
  receipt: FINANCE_READERS,
  ownTask: OWNER_MANAGER_ADMIN,
  doneTask: OWNER_PARTICIPANT_ADMIN,
  delegatedTask: OWNER_PARTICIPANT_ADMIN,
  event: OWNER_PARTICIPANT_ADMIN,
  session: ['employee'],
  notification: ['approver'],
};

export function listReaders(recordName) {
  return READERS[recordName] ?? EVERYONE;
}

async function createCatalogues({ admin, participant }, getText) {
  return {
    product: await createProduct(admin, { name: getText('product') }),
    resource: await createResource(admin, { name: getText('resource') }),
    category: (await postCategory(admin, { name: getText('category') }).expect(201)).body,
    rate: await createRate(admin, { vehicle: getText('rate') }),
    template: await createTemplate(admin, { name: getText('template') }),
    taskTemplate: await createTemplate(admin, { steps: [buildTaskStep(participant)] }),
  };
}

async function createCrmRecords({ employee }, getText) {
  const company = await createCompany(employee, { name: getText('company') });
  const companyId = company.id;
  const contact = await createContact(employee, { companyId, name: getText('contact') });
  const activityFields = { companyId, contactId: contact.id, body: getText('activity') };
  return {
    company,
    contact,
    activity: await createActivity(employee, activityFields),
    opportunity: await createOpportunity(employee, { companyId, title: getText('opportunity') }),
  };
}

async function createDocuments({ admin, employee, participant }, getText, { company }) {
  function registerDocument(name, fields) {
    const common = { title: getText(name), type: 'contract', counterpartyId: company.id };
    return createRegisteredDocument(employee, { ...common, ...fields });
  }
  async function attachFile(document, name) {
    const { fileKey } = await uploadFile(employee, { fileName: getText(name) });
    return addVersion(employee, document, { fileKey });
  }
  const draft = await createDraft(employee, { title: getText('draft') });
  const contract = await registerDocument('contract');
  const archivedDocument = await registerDocument('archivedDocument');
  const sharedDocument = await registerDocument('sharedDocument');
  const paidInvoice = await registerDocument('paidInvoice', { type: 'invoice' });
  await admin.post(`/documents/${paidInvoice.id}/mark-paid`).expect(200);
  await employee.post(`/documents/${archivedDocument.id}/archive`).expect(200);
  await postSharing(employee, sharedDocument, { sharedWithUserIds: [participant.id] }).expect(200);
  return {
    draft,
    contract,
    archivedDocument,
    sharedDocument,
    draftVersion: await attachFile(draft, 'draftVersion'),
    contractVersion: await attachFile(contract, 'contractVersion'),
    comment: await createComment(employee, contract, { body: getText('comment') }),
    invoice: await registerDocument('invoice', { type: 'invoice', externalNumber: 'FV 1' }),
    paidInvoice,
    addressedDocument: await registerDocument('addressedDocument', { addresseeId: participant.id }),
    processDocument: await registerDocument('processDocument'),
    unattachedFile: await uploadFile(employee, { fileName: getText('unattachedFile') }),
  };
}

async function createProcesses({ employee }, getText, records) {
  const approvalProcess = await startProcess(employee, {
    template: records.template,
    document: records.processDocument,
  });
  const taskProcess = await startProcess(employee, {
    template: records.taskTemplate,
    title: getText('taskProcess'),
  });
  return {
    approvalProcess,
    approvalStep: getActiveStep(approvalProcess),
    taskProcess,
    taskStep: getActiveStep(taskProcess),
  };
}

async function createClaims({ employee, approver }, getText, { category }) {
  function createNamedClaim(name, lineFields) {
    const line = { date: '2027-01-08', categoryId: category.id, amountGross: '40.00' };
    const lines = [{ ...line, description: getText(name), ...lineFields }];
    return createClaim(employee, lines, { title: getText(name) });
  }
  async function submitClaim(name, lineFields) {
    return runClaimCommand(employee, await createNamedClaim(name, lineFields), 'submit');
  }
  const receipt = await uploadFile(employee, { fileName: getText('receipt') });
  const claim = await submitClaim('approvedClaim', { receiptKey: receipt.fileKey });
  return {
    receipt,
    approvedClaim: await runClaimCommand(approver, claim, 'approve'),
    submittedClaim: await submitClaim('submittedClaim'),
    draftClaim: await createNamedClaim('draftClaim'),
  };
}

async function createGroupWork({ employee, participant }, getText, { resource, company }) {
  const relation = { relatedType: 'company', relatedId: company.id };
  function delegateTask(name) {
    return createTask(employee, { title: getText(name), assigneeId: participant.id });
  }
  return {
    ownTask: await createTask(employee, { title: getText('ownTask'), ...relation }),
    delegatedTask: await delegateTask('delegatedTask'),
    doneTask: await completeTask(participant, await delegateTask('doneTask')),
    booking: await createBooking(employee, resource, { purpose: getText('booking') }),
    event: await createEvent(employee, {
      title: getText('event'),
      attendeeIds: [participant.id],
      resourceId: resource.id,
      ...buildPeriod('12:00', '13:00'),
    }),
  };
}

/** Records of every kind by name. Each holds `getText(name)`, by which a leak is recognised. */
export async function createRecords(actors, getText) {
  const records = {};
  for (const createGroup of [
    createCatalogues,
    createCrmRecords,
    createDocuments,
    createProcesses,
    createClaims,
    createGroupWork,
  ]) {
    Object.assign(records, await createGroup(actors, getText, records));
  }
  return records;
}
