import { listAttachments } from '@parafa/domain/attachments';
import { DOCUMENT_FIELDS, validateDocument } from '@parafa/domain/documents';
import { getChangedFields, hasFields, pickFields } from '@parafa/domain/records';

import { buildAddVersion } from './buildAddVersion';
import { toDraftDocument } from './documentFormValues';
import { buildProcessStart } from '../../entities/processes/buildProcessStart';
import { buildCommand, buildCreate, buildUpdate } from '../../sync/changes';

function buildFieldChanges(document, record, company) {
  const localFields = { counterpartyName: company?.name ?? null };
  if (!record) {
    const payload = pickFields(document, DOCUMENT_FIELDS);
    return [buildCreate('document', document.id, payload, { localFields })];
  }
  const payload = getChangedFields(record, document, DOCUMENT_FIELDS);
  if (!hasFields(payload)) return [];
  return [buildUpdate('document', record, payload, 'counterpartyId' in payload && { localFields })];
}

/** An earlier attempt can have attached some of `files` already, so `saved` decides what is new. */
function listUploads(files, saved) {
  const savedKeys = saved.versions.map(version => version.fileKey);
  return files.filter(file => file.uri && !savedKeys.includes(file.fileKey));
}

function listRemovedAttachments(files, saved) {
  if (saved.status !== 'draft') return [];
  const keptKeys = files.map(file => file.fileKey);
  return listAttachments(saved).filter(
    ({ versions }) => !versions.some(version => keptKeys.includes(version.fileKey)),
  );
}

/**
 * The SaveRequest of the document form, with its validation `errors`.
 *
 * @param {{ id: string, record?: object, currentRecord?: object }} target From `useRecordForm`.
 * @param {{ isDraftSave: boolean, company?: object, template?: object, baseCurrency: string, generateId: () => string }} options
 *   A draft save neither registers nor starts a workflow. `company` and `template` are the records
 *   that `values` names.
 */
export function prepareDocumentSave(values, { id, record, currentRecord }, options) {
  const { isDraftSave, company, template, baseCurrency, generateId } = options;
  const document = toDraftDocument(values, id);
  const base = record ?? document;
  const saved = currentRecord ?? document;
  const uploads = listUploads(values.attachments, saved);
  const isStartingProcess = !isDraftSave && template !== undefined;
  const errors = validateDocument(document, currentRecord);
  if (errors.length > 0) return { errors };

  const changes = [
    ...buildFieldChanges(document, record, company),
    ...listRemovedAttachments(values.attachments, saved).map(({ id: attachmentId }) =>
      buildCommand('document', base, 'remove-attachment', { payload: { attachmentId } }),
    ),
    ...uploads.map(file => buildAddVersion(base, { id: generateId(), file })),
    !isDraftSave && saved.status === 'draft' && buildCommand('document', base, 'register'),
    isStartingProcess &&
      buildProcessStart({
        id: generateId(),
        template,
        targetType: 'document',
        target: document,
        baseCurrency,
      }),
  ];
  return { errors, label: document.title, uploads, changes: changes.filter(Boolean) };
}
