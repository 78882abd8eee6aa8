import { getAccessParameters } from '../access/readers.js';

/**
 * What a service needs to act for a user. It is also the `Actor` that `@parafa/domain` takes.
 *
 * @param {{ database: import('../db/openDatabase.js').Database, user: object, now: Date, deviceId?: string }} options
 */
export function createContext({ database, user, now, deviceId = null }) {
  return {
    database,
    user: { ...user, accessParameters: getAccessParameters(user) },
    userId: user.id,
    orgId: user.orgId,
    now: now.toISOString(),
    deviceId,
  };
}

/** The context of a job, which writes as no user. */
export function createSystemContext({ database, orgId, now }) {
  return { database, orgId, userId: null, deviceId: null, now: now.toISOString() };
}

/** @typedef {ReturnType<typeof createContext>} Context */
