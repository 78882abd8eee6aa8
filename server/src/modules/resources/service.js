import { getChangedFields, hasFields } from '@parafa/domain/records';
import {
  buildResource,
  editResource,
  RESOURCE_FIELDS,
  validateResource,
} from '@parafa/domain/resources';

import { deleteResourceRow, saveResource } from './repository.js';
import { assertValid } from '../../http/errors.js';
import { deleteOrArchive } from '../../records/deleteOrArchive.js';
import { logWrite } from '../../records/logWrite.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';

function commitResource(context, { action, previous, resource }) {
  assertValid(validateResource(resource));
  const fields = getChangedFields(previous, resource, RESOURCE_FIELDS);
  if (!hasFields(fields)) return;

  saveResource(context.database, { ...resource, orgId: context.orgId });
  logWrite(context, { entity: 'resource', id: resource.id, action, fields });
}

export function createResource(context, input) {
  assertIdUnused(context, 'resource', input.id);
  commitResource(context, {
    action: 'create',
    previous: {},
    resource: buildResource(input, context),
  });
}

export function updateResource(context, id, input) {
  const previous = getReadableRecord(context, 'resource', id);
  assertNoConflict(context, 'resource', id, input.baseUpdatedAt);
  commitResource(context, { action: 'update', previous, resource: editResource(previous, input) });
}

/** The bookings of an archived resource stand. */
export function deleteResource(context, id, { baseUpdatedAt }) {
  deleteOrArchive(
    context,
    { entity: 'resource', id, baseUpdatedAt },
    { saveRecord: saveResource, deleteRow: deleteResourceRow },
  );
}
