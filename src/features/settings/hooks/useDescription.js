import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { useFormatters } from '../../../i18n/useFormatters';
import { selectRecord } from '../../../sync/overlay';

/** The result of `describe(subject, context)`, which follows the cached records that it names. */
export function useDescription(describe, subject) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useSelector(state => {
    const findRecord = (entity, id) => selectRecord(state, entity, id);
    return describe(subject, { t, formatters, findRecord });
  }, shallowEqual);
}
