import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function GoneState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title={t('common.gone.title')}
      message={t('common.gone.message')}
      action={{
        label: t('common.gone.action'),
        variant: 'secondary',
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
