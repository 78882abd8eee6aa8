import { isAdmin } from '@parafa/domain/users';

import { assertPermitted } from './errors.js';
import { respondToWrite } from './respondToWrite.js';
import { getReadableRecord } from '../records/readableRecords.js';

/** @param {(database, user, query) => import('../db/pages.js').PageJson} listRecords */
export function handleList(listRecords) {
  return ({ context, query }, response) => {
    response.type('json').send(listRecords(context.database, context.user, query));
  };
}

export function handleRead(entity) {
  return ({ context, params }, response) => {
    response.json(getReadableRecord(context, entity, params.id));
  };
}

/** @param {(context, body) => void} createRecord */
export function handleCreate(entity, createRecord) {
  return (request, response) => {
    const { body } = request;
    return respondToWrite(request, response, { entity, id: body.id, status: 201 }, context =>
      createRecord(context, body),
    );
  };
}

/**
 * For a PATCH or a command on `/:id`.
 *
 * @param {(context, id, body) => void} updateRecord
 */
export function handleUpdate(entity, updateRecord) {
  return (request, response) => {
    const { id } = request.params;
    return respondToWrite(request, response, { entity, id }, context =>
      updateRecord(context, id, request.body ?? {}),
    );
  };
}

/**
 * Responds with 204, or with the record when it was archived instead.
 *
 * @param {(context, id, query) => void} deleteRecord
 */
export function handleDelete(entity, deleteRecord) {
  return (request, response) => {
    const { id } = request.params;
    return respondToWrite(request, response, { entity, id }, context =>
      deleteRecord(context, id, request.query),
    );
  };
}

/** Checks the role inside the write, so that a replay keeps its first status after a role change. */
export function restrictToAdmins(writeRecord) {
  return (context, ...parameters) => {
    assertPermitted(isAdmin(context.user), 'make this change without the admin role');
    writeRecord(context, ...parameters);
  };
}
