import { validateAbsence } from '@parafa/domain/absences';

import { buildCommand } from '../../sync/changes';

/** The SaveRequest of the form, with its validation `errors`. `today` is the phone's date. */
export function prepareAbsenceSave(values, { user, activeUsers, today }) {
  const options = { payload: values, localFields: { today } };
  return {
    label: user.displayName,
    changes: [buildCommand('user', user, 'set-absence', options)],
    errors: validateAbsence(values, { absentUserId: user.id, activeUsers, today }),
  };
}

export function buildAbsenceEnd(user) {
  return { label: user.displayName, changes: [buildCommand('user', user, 'end-absence')] };
}
