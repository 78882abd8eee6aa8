import { getChangedFields, pickFields } from '@parafa/domain/records';
import { validateDeactivation } from '@parafa/domain/successors';
import { editUser, USER_FIELDS, validateUser } from '@parafa/domain/users';

import { findRejection } from '../../api/problems';

export function toUserValues(user) {
  return {
    displayName: '',
    email: '',
    role: 'employee',
    managerId: null,
    canManageFinance: false,
    ...pickFields(user ?? {}, USER_FIELDS),
  };
}

/** `id_in_use` means that an earlier attempt created the user and its response was lost. */
async function createUser(api, id, fields) {
  try {
    return await api.post('/users', { ...fields, id });
  } catch (error) {
    const problem = findRejection(error);
    if (problem?.code !== 'id_in_use') throw error;
    return api.patch(`/users/${id}`, { ...fields, baseUpdatedAt: problem.record.updatedAt });
  }
}

export function prepareUserRequest(values, { id, record, baseUpdatedAt }, activeUsers) {
  const user = editUser({ id, ...record }, values);
  const fields = getChangedFields(record ?? {}, user, USER_FIELDS);
  return {
    errors: validateUser(user, activeUsers),
    request: api =>
      record
        ? api.patch(`/users/${id}`, { ...fields, baseUpdatedAt })
        : createUser(api, id, fields),
  };
}

export function prepareDeactivationRequest(values, leaver, activeUsers) {
  return {
    errors: validateDeactivation(leaver, values, activeUsers),
    request: api => api.post(`/users/${leaver.id}/deactivate`, values),
  };
}
