/**
 * One write to one record, as a screen asks for it.
 *
 * @typedef {object} Change
 * @property {string} entity
 * @property {string} entityId
 * @property {'create' | 'update' | 'delete'} op
 * @property {string} [action] Makes an `update` a command, such as `register`.
 * @property {string} [childId] The only child row that the change writes, such as a claim's line.
 * @property {object} [payload] The request body. An update holds only the changed fields.
 * @property {object} [localFields] Further input for the overlay, which is never sent.
 * @property {string} [path] The request path, where it is not the entity's usual one.
 * @property {string} [baseUpdatedAt] The record's `updatedAt` when the user began.
 * @property {{ entity: string, entityId: string, baseUpdatedAt?: string }} [target] A record whose
 *   queued changes go first. With a `baseUpdatedAt`, the server checks it for conflicts too.
 */

/**
 * @typedef {Change & { id: string, saveId: string, dependsOnIds: string[], createdAt: string, attempts: number, isServerFull?: boolean }} PendingChange
 */

/** @typedef {import('../platform/platformTypes').LocalFile & { fileKey: string }} Upload */

/**
 * One tap on a save button. Its changes enter the queue together, and users see it as one change.
 *
 * @typedef {object} SaveRequest
 * @property {string} label The record's name, as in "Your change to X was overwritten".
 * @property {Change[]} changes
 * @property {Upload[]} [uploads]
 * @property {SavedForm} [form]
 * @property {string} [replacesSaveId] A failed save whose input this one submits again.
 */

/**
 * What reopens a form with the user's input.
 *
 * @typedef {{ routeName: string, params: object, values: object, changedFields: string[], isNew: boolean }} SavedForm
 */

/** @typedef {{ id: string, label: string, form: SavedForm | null, fileKeys: string[] }} Save */

/**
 * The changes of one save that left the queue unapplied.
 *
 * @typedef {object} FailedChange
 * @property {string} saveId
 * @property {PendingChange[]} changes
 * @property {{ code: string, status?: number, errors?: object[], changedBy?: string }} problem
 * @property {string} failedAt
 */

/**
 * @typedef {object} Queue
 * @property {string} deviceId
 * @property {Record<string, Save>} saves
 * @property {PendingChange[]} pendingChanges
 * @property {FailedChange[]} failedChanges
 */

export {};
