import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from './createFormatters';
import { usePlatform } from '../platform/PlatformContext';

export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { clock } = usePlatform();
  const { language } = i18n;
  return useMemo(() => createFormatters({ language, t, clock }), [language, t, clock]);
}
