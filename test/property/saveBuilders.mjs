import { getActiveStep } from '@parafa/domain/processes';

import { REFERENCE_IDS } from './seedOrganisation.mjs';
import {
  buildCommentDeletion,
  prepareCommentSave,
} from '../../src/entities/comments/commentSaves.js';
import { buildProcessStart } from '../../src/entities/processes/buildProcessStart.js';
import { prepareDecision } from '../../src/entities/processes/processSaves.js';
import { buildAddVersion } from '../../src/features/documents/buildAddVersion.js';
import {
  buildClaimCreate,
  prepareClaimCommand,
  prepareLineSave,
} from '../../src/features/expenses/claimSaves.js';
import { buildCommand, buildCreate, buildDelete, buildUpdate } from '../../src/sync/changes.js';

/**
 * What a builder knows. `text` is unique to the save, and `choice` selects among alternatives.
 *
 * @typedef {object} SaveInput
 * @property {string} id
 * @property {string} text
 * @property {number} choice
 * @property {string} userId The signed-in user.
 * @property {string} otherUserId
 * @property {() => string} generateId
 * @property {() => object} pickFile
 * @property {(entity: string, id: string) => object | undefined} findRecord
 */

const COMMENT_TARGET_TYPES = ['document', 'task', 'expense_claim'];

const toRequest = (...changes) => ({ changes });
const hasStatus =
  (...statuses) =>
  record =>
    statuses.includes(record.status);
const isOwnComment = (comment, userId) => comment.authorId === userId;
const isOwnDraft = (claim, userId) => claim.userId === userId && claim.status === 'draft';

function buildNewDocument({ id, text }, fields) {
  const payload = { title: text, type: 'invoice', docDate: '2027-01-08', ...fields };
  return buildCreate('document', id, payload);
}

function buildNewBooking({ generateId, text, choice }) {
  const hour = 10 + (choice % 2);
  return buildCreate('booking', generateId(), {
    resourceId: REFERENCE_IDS.room,
    purpose: text,
    start: `2027-12-01T${hour}:00:00.000Z`,
    end: `2027-12-01T${hour}:30:00.000Z`,
  });
}

function buildAttachmentSave({ generateId, pickFile }, document) {
  const file = pickFile();
  return { uploads: [file], changes: [buildAddVersion(document, { id: generateId(), file })] };
}

function buildRegistrationSave(input) {
  const document = { id: input.id };
  const { uploads, changes } = buildAttachmentSave(input, document);
  const registration = buildCommand('document', document, 'register');
  return { uploads, changes: [buildNewDocument(input), ...changes, registration] };
}

function buildStartSave({ id, findRecord }, target) {
  const template = findRecord('template', REFERENCE_IDS.template);
  return template && toRequest(buildProcessStart({ id, template, targetType: 'document', target }));
}

function buildDecisionSave({ text, choice, findRecord }, process) {
  const target = findRecord(process.targetType, process.targetId);
  return prepareDecision({ process, target }, choice % 3 ? 'approve' : 'reject', { comment: text });
}

function buildSharingSave({ choice, otherUserId }, document) {
  const payload = {
    isSharedWithCompany: choice % 3 === 0,
    sharedWithUserIds: choice % 3 === 1 ? [otherUserId] : [],
  };
  return toRequest(buildCommand('document', document, 'share', { payload }));
}

function buildLineSave({ generateId, choice, pickFile }, claim) {
  return prepareLineSave(claim, {
    id: generateId(),
    date: '2027-01-08',
    categoryId: REFERENCE_IDS.category,
    amountGross: '40.00',
    receipt: choice % 3 === 0 ? pickFile() : null,
  });
}

function buildNewClaimSave(input) {
  const claim = { id: input.id, title: input.text, currency: 'PLN', lines: [] };
  const { uploads, changes } = buildLineSave(input, claim);
  return { uploads, changes: [buildClaimCreate(claim), ...changes] };
}

function defineUpdate(entity, field, filter) {
  const buildRequest = ({ text }, record) =>
    toRequest(buildUpdate(entity, record, { [field]: text }));
  return { entity, filter, buildRequest };
}

function defineCommand(entity, action, filter) {
  return {
    entity,
    filter,
    buildRequest: (_input, record) => toRequest(buildCommand(entity, record, action)),
  };
}

function defineDeletion(entity, filter) {
  return {
    entity,
    filter,
    buildRequest: (_input, record) => toRequest(buildDelete(entity, record)),
  };
}

function defineComment(targetType) {
  const buildRequest = ({ id, text }, target) =>
    prepareCommentSave(
      { body: text, mentionedUserIds: [] },
      { id, targetType, targetId: target.id },
    );
  return [`comment on ${targetType}`, { entity: targetType, buildRequest }];
}

/**
 * Each `buildRequest(input, record)` returns a SaveRequest. With an `entity`, `record` is one that the
 * device shows and that passes `filter(record, userId)`.
 *
 * @type {Record<string, { entity?: string, filter?: Function, buildRequest: (input: SaveInput, record: object) => object }>}
 */
export const SAVE_BUILDERS = {
  'create company': {
    buildRequest: ({ id, text }) => toRequest(buildCreate('company', id, { name: text })),
  },
  'rename company': defineUpdate('company', 'name'),
  'delete company': defineDeletion('company'),
  'create draft': {
    entity: 'company',
    buildRequest: (input, company) =>
      toRequest(buildNewDocument(input, { counterpartyId: company.id })),
  },
  'create and register document': { buildRequest: buildRegistrationSave },
  'rename document': defineUpdate('document', 'title', hasStatus('draft', 'registered')),
  'attach file': { entity: 'document', buildRequest: buildAttachmentSave },
  'register document': defineCommand('document', 'register', hasStatus('draft')),
  'delete draft': defineDeletion('document', hasStatus('draft')),
  'share document': {
    entity: 'document',
    filter: document => document.status !== 'draft',
    buildRequest: buildSharingSave,
  },
  ...Object.fromEntries(COMMENT_TARGET_TYPES.map(defineComment)),
  'edit comment': defineUpdate('comment', 'body', isOwnComment),
  'delete comment': {
    entity: 'comment',
    filter: isOwnComment,
    buildRequest: (_input, comment) => buildCommentDeletion(comment),
  },
  'start process': {
    entity: 'document',
    filter: hasStatus('registered'),
    buildRequest: buildStartSave,
  },
  'decide step': {
    entity: 'process',
    filter: (process, userId) => getActiveStep(process)?.assigneeId === userId,
    buildRequest: buildDecisionSave,
  },
  'create task': {
    buildRequest: ({ id, text, otherUserId }) =>
      toRequest(buildCreate('task', id, { title: text, assigneeId: otherUserId })),
  },
  'reassign task': {
    entity: 'task',
    buildRequest: ({ text, otherUserId }, task) =>
      toRequest(buildUpdate('task', task, { title: text, assigneeId: otherUserId })),
  },
  'complete task': defineCommand('task', 'complete', hasStatus('open')),
  'reopen task': defineCommand('task', 'reopen', hasStatus('done')),
  'delete task': defineDeletion('task'),
  'create booking': { buildRequest: input => toRequest(buildNewBooking(input)) },
  'create company and booking': {
    buildRequest: input =>
      toRequest(buildCreate('company', input.id, { name: input.text }), buildNewBooking(input)),
  },
  'cancel booking': defineCommand('booking', 'cancel', hasStatus('active')),
  'create claim': { buildRequest: buildNewClaimSave },
  'add claim line': { entity: 'expense_claim', filter: isOwnDraft, buildRequest: buildLineSave },
  'submit claim': defineCommand('expense_claim', 'submit', isOwnDraft),
  'delete claim': defineDeletion('expense_claim', isOwnDraft),
  'withdraw or approve claim': {
    entity: 'expense_claim',
    filter: hasStatus('submitted'),
    buildRequest: ({ userId }, claim) =>
      prepareClaimCommand(claim, claim.userId === userId ? 'withdraw' : 'approve'),
  },
};
