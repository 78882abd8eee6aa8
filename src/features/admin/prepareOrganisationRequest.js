import {
  editOrganisation,
  ORGANISATION_FIELDS,
  validateOrganisation,
} from '@parafa/domain/organisations';
import { getChangedFields } from '@parafa/domain/records';

export function prepareOrganisationRequest(values, { record, baseUpdatedAt }) {
  const organisation = editOrganisation(record, values);
  const fields = getChangedFields(record, organisation, ORGANISATION_FIELDS);
  return {
    errors: validateOrganisation(organisation),
    request: api => api.patch('/organisation', { ...fields, baseUpdatedAt }),
  };
}
