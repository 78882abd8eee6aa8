import { isAdmin } from '@parafa/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/states/EmptyState';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';

export function NoResourcesState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdd = isAdmin(useCurrentUser());
  const action = {
    label: t('resources.add'),
    icon: 'add',
    onPress: () => navigation.navigate('ResourceForm'),
  };

  return (
    <EmptyState
      icon="key-outline"
      tone="warning"
      title={t('resources.empty.title')}
      message={canAdd ? t('resources.empty.adminMessage') : t('resources.empty.message')}
      action={canAdd ? action : undefined}
    />
  );
}
