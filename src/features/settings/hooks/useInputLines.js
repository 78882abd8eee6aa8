import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { useFormatters } from '../../../i18n/useFormatters';
import { selectRecord } from '../../../sync/overlay';
import { describeInput } from '../descriptions/describeInput';

export function useInputLines(changes) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useSelector(state => {
    const findRecord = (entity, id) => selectRecord(state, entity, id);
    return describeInput(changes, { t, formatters, findRecord });
  }, shallowEqual);
}
