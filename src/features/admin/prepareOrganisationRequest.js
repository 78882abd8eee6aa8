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
    // Hermes knows fewer time zone names than the server, so an unchanged value is not checked again.
    errors: validateOrganisation(organisation).filter(({ field }) => field in fields),
    request: api => api.patch('/organisation', { ...fields, baseUpdatedAt }),
  };
}
