import { isTemplateApplicable } from '@parafa/domain/templates';
import { useCallback } from 'react';

import { TEMPLATE_LIST } from './templateList';
import { useRecordList } from '../records/useRecordList';

export function useApplicableTemplates(targetType, documentType) {
  const filter = useCallback(
    template => isTemplateApplicable(template, { targetType, documentType }),
    [targetType, documentType],
  );
  // Every template is in the cache.
  return useRecordList(TEMPLATE_LIST, { filter, params: null }).records;
}
