import {
  buildMileageRate,
  editMileageRate,
  MILEAGE_RATE_FIELDS,
  validateMileageRate,
} from '@parafa/domain/mileageRates';
import { getChangedFields, hasFields } from '@parafa/domain/records';

import { deleteMileageRateRow, listAllMileageRates, saveMileageRate } from './repository.js';
import { assertValid } from '../../http/errors.js';
import { deleteOrArchive } from '../../records/deleteOrArchive.js';
import { logWrite } from '../../records/logWrite.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';
import { findOrganisation } from '../organisations/repository.js';

function commitRate(context, { action, previous, rate }) {
  const { database, orgId } = context;
  assertValid(validateMileageRate(rate, listAllMileageRates(database, orgId)));

  const fields = getChangedFields(previous, rate, MILEAGE_RATE_FIELDS);
  if (!hasFields(fields)) return;
  saveMileageRate(database, { ...rate, orgId });
  logWrite(context, { entity: 'mileage_rate', id: rate.id, action, fields });
}

export function createMileageRate(context, input) {
  assertIdUnused(context, 'mileage_rate', input.id);
  const { currency } = findOrganisation(context.database, context.orgId);
  const rate = buildMileageRate({ ...input, currency }, context);
  commitRate(context, { action: 'create', previous: {}, rate });
}

export function updateMileageRate(context, id, input) {
  const previous = getReadableRecord(context, 'mileage_rate', id);
  assertNoConflict(context, 'mileage_rate', id, input.baseUpdatedAt);
  commitRate(context, { action: 'update', previous, rate: editMileageRate(previous, input) });
}

export function deleteMileageRate(context, id, { baseUpdatedAt }) {
  deleteOrArchive(
    context,
    { entity: 'mileage_rate', id, baseUpdatedAt },
    { saveRecord: saveMileageRate, deleteRow: deleteMileageRateRow },
  );
}
