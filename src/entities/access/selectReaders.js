import { listParticipantIds } from '@parafa/domain/processes';
import {
  listClaimReaders,
  listDocumentReaders,
  listProcessReaders,
  listTaskReaders,
  UNRESTRICTED_READERS,
} from '@parafa/domain/readers';

import { selectRecord, selectRecords } from '../../sync/overlay';

function selectParticipantIds(state, target) {
  return selectRecords(state, 'process')
    .filter(process => process.targetId === target.id)
    .flatMap(listParticipantIds);
}

function selectProcessReaders(state, process) {
  const { targetType, targetId } = process;
  const targetReaders = targetType === 'none' ? [] : selectReaders(state, targetType, targetId);
  return listProcessReaders(process, listParticipantIds(process), targetReaders);
}

const READER_SELECTORS = {
  document: (state, record) => listDocumentReaders(record, selectParticipantIds(state, record)),
  expense_claim: (state, record) => listClaimReaders(record, selectParticipantIds(state, record)),
  process: selectProcessReaders,
  task: (_state, record) => listTaskReaders(record),
};

/** A record that is not cached counts as unrestricted, so that no hint is shown on a guess. */
export function selectReaders(state, entity, id) {
  const record = selectRecord(state, entity, id);
  if (!record || !(entity in READER_SELECTORS)) return UNRESTRICTED_READERS;
  return READER_SELECTORS[entity](state, record);
}
