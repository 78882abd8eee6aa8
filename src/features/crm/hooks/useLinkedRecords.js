import { useCallback } from 'react';

import { useRecordList } from '../../../entities/records/useRecordList';

/** The list of the records whose `field` is `id`. The field is also the server's query parameter. */
export function useLinkedRecords(definition, field, id) {
  const filter = useCallback(record => record[field] === id, [field, id]);
  return useRecordList(definition, { filter, params: id ? { [field]: id } : null });
}
