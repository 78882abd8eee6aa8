import { useWatch } from 'react-hook-form';

import { useCachedRecord } from '../../../entities/records/useRecord';

/** The company that the form's `companyId` names, if the cache holds it. */
export function useSelectedCompany(control) {
  return useCachedRecord('company', useWatch({ control, name: 'companyId' }));
}
