import { isTemplateApplicable } from '@parafa/domain/templates';
import { useCallback } from 'react';

import { createNameComparator } from '../records/recordKeys';
import { useRecordList } from '../records/useRecordList';

export const TEMPLATE_LIST = {
  entity: 'template',
  compare: createNameComparator(template => template.name),
};

export function useApplicableTemplates(targetType, documentType) {
  const filter = useCallback(
    template => isTemplateApplicable(template, { targetType, documentType }),
    [targetType, documentType],
  );
  // Every template is in the cache.
  return useRecordList(TEMPLATE_LIST, { filter, params: null }).records;
}
