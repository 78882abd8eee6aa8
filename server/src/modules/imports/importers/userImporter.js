import { buildUser, normalizeEmail, validateUser } from '@parafa/domain/users';
import { collectErrors } from '@parafa/domain/validation';

import { getUniqueKeys } from './duplicateKeys.js';
import { findUser, findUserIdByEmail } from '../../users/repository.js';
import { createUser } from '../../users/service.js';

/** In a dry run, a manager from the same file is only in `acceptedRecords`. */
function findManager({ database, orgId }, managerEmail, acceptedRecords) {
  const email = normalizeEmail(managerEmail);
  const id = findUserIdByEmail(database, { orgId, email });
  const manager = id ? findUser(database, id) : acceptedRecords.get(email);
  return manager?.active ? manager : undefined;
}

/** @type {import('./index.js').Importer} */
export const userImporter = {
  hasRowReferences: true,

  prepareRecord(context, { managerEmail, ...input }, acceptedRecords) {
    const manager = managerEmail && findManager(context, managerEmail, acceptedRecords);
    const managerId = manager?.id ?? null;
    const user = buildUser({ displayName: '', email: '', ...input, managerId }, context);
    const errors = [
      ...validateUser(user, manager ? [manager] : []).map(error =>
        error.field === 'managerId' ? { ...error, field: 'managerEmail' } : error,
      ),
      ...collectErrors({ managerEmail: managerEmail && !manager && 'manager_not_found' }),
    ];
    return { record: user, errors };
  },

  getDuplicateKeys: ({ email }) => getUniqueKeys(email),

  isStored: ({ database, orgId }, { email }) =>
    Boolean(findUserIdByEmail(database, { orgId, email })),

  createRecord: createUser,
};
