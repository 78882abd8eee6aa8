import { DOCUMENT_TYPES } from '@parafa/domain/documents';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_TYPE_APPEARANCE } from './documentAppearance';

export function useTypeOptions() {
  const { t } = useTranslation();
  return DOCUMENT_TYPES.map(type => ({
    value: type,
    label: t(`documents.type.${type}`),
    ...DOCUMENT_TYPE_APPEARANCE[type],
  }));
}
