import { appendVersion } from '@parafa/domain/attachments';
import { buildDocument } from '@parafa/domain/documents';

import { listAllowedActions } from './documentActions';
import { createDocumentFilter, EMPTY_FILTERS } from './documentFilters';
import { getDefaultValues, toFormValues } from './documentFormValues';
import { listPermanentReaders } from './listPermanentReaders';
import { prepareDocumentSave } from './prepareDocumentSave';
import { splitByWeek } from './splitByWeek';
import { applyRunningProcess } from '../../entities/documents/applyRunningProcess';

const OWNER = { id: 'owner', role: 'employee' };
const ACTOR = { userId: OWNER.id, now: '2027-01-12T09:00:00.000Z' };
const FILE = { fileKey: 'key', fileName: 'Faktura.pdf', mimeType: 'application/pdf', sizeBytes: 9 };

function createDocument(fields) {
  const input = { id: 'document', title: 'Oak boards', type: 'invoice', docDate: '2027-01-08' };
  return { ...buildDocument(input, ACTOR), ...fields };
}

function prepareSave(edits, { record, ...options } = {}) {
  const values = record
    ? toFormValues(record, { currency: 'PLN', formatAmountInput: String })
    : getDefaultValues({ type: 'invoice', today: '2027-01-12', currency: 'PLN' });
  return prepareDocumentSave(
    { ...values, title: 'Oak boards', ...edits },
    { id: 'document', record, currentRecord: record },
    { isDraftSave: false, generateId: () => 'id', ...options },
  );
}

const listOperations = ({ changes }) => changes.map(change => change.action ?? change.op);

describe('prepareDocumentSave', () => {
  test('attaches files before it registers', () => {
    const request = prepareSave({ attachments: [{ ...FILE, uri: 'file:///a' }] });
    expect(listOperations(request)).toEqual(['create', 'add-version', 'register']);
  });

  test('a draft save neither registers nor starts the chosen workflow', () => {
    const request = prepareSave({}, { isDraftSave: true, template: { id: 'template' } });
    expect(listOperations(request)).toEqual(['create']);
  });

  test('rejects the ambiguous amount 1,234', () => {
    const { errors } = prepareSave({ amountGross: '1,234' });
    expect(errors).toEqual([{ field: 'amountGross', code: 'invalid_amount' }]);
  });

  test('omits an amount that was typed before the type changed to a letter', () => {
    const { changes } = prepareSave({ amountGross: '60,50', type: 'incoming' });
    expect(changes[0].payload).toMatchObject({ amountGross: null, currency: null });
  });

  test('an unedited approved document produces no change', () => {
    const record = createDocument({ status: 'approved', amountGross: '60.50', currency: 'EUR' });
    expect(prepareSave({}, { record }).changes).toEqual([]);
  });

  test('removes an attachment from a draft', () => {
    const record = appendVersion(createDocument(), { id: 'version', ...FILE }, ACTOR);
    const request = prepareSave({ attachments: [] }, { record, isDraftSave: true });
    expect(listOperations(request)).toEqual(['remove-attachment']);
  });

  test('does not upload a file that an earlier attempt attached', () => {
    const record = appendVersion(createDocument(), { id: 'version', ...FILE }, ACTOR);
    const request = prepareSave({ attachments: [{ ...FILE, uri: 'file:///a' }] }, { record });
    expect(request.uploads).toEqual([]);
  });
});

describe('listAllowedActions', () => {
  test('a queued process start locks the document', () => {
    const process = { steps: [] };
    const document = applyRunningProcess(createDocument({ status: 'registered' }), process);
    expect(listAllowedActions(OWNER, document, process)).toEqual(['addAttachment', 'share']);
  });

  test('a reader has no action', () => {
    const reader = { id: 'reader', role: 'employee' };
    expect(listAllowedActions(reader, createDocument({ status: 'registered' }))).toEqual([]);
  });
});

describe('createDocumentFilter', () => {
  test.each([
    ['hides an archived document', { status: 'archived' }, {}, false],
    ['matches the status', { status: 'archived' }, { statuses: ['archived'] }, true],
    ['hides another type', {}, { types: ['contract'] }, false],
    ['hides another owner’s document', { ownerId: 'other' }, { isMine: true }, false],
  ])('%s', (_name, fields, filters, expected) => {
    const context = { userId: OWNER.id, runningProcesses: new Map() };
    const isListed = createDocumentFilter({ ...EMPTY_FILTERS, ...filters }, context);
    expect(isListed(createDocument(fields))).toBe(expected);
  });

  test('a search includes archived documents', () => {
    const context = { isSearching: true, runningProcesses: new Map() };
    const isListed = createDocumentFilter(EMPTY_FILTERS, context);
    expect(isListed(createDocument({ status: 'archived' }))).toBe(true);
  });
});

test('splitByWeek starts the week on Monday', () => {
  const monday = { createdAt: new Date(2027, 0, 11, 0, 0).toISOString() };
  const sunday = { createdAt: new Date(2027, 0, 10, 23, 59).toISOString() };
  expect(splitByWeek([monday, sunday], ACTOR.now)).toEqual({
    thisWeek: [monday],
    earlier: [sunday],
  });
});

test('listPermanentReaders lists a manager with a step once', () => {
  const readers = listPermanentReaders(createDocument({ status: 'registered' }), {
    processes: [
      { steps: ['manager', null].map(assigneeId => ({ assigneeId, reassignments: [] })) },
    ],
    usersById: { owner: { managerId: 'manager' } },
  });
  expect(readers.map(reader => reader.userId)).toEqual(['owner', 'manager']);
});
