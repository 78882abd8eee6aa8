import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/list/ListRow';

export function UserRow({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      subtitle={t(`users.role.${user.role}`)}
      hasChevron
      onPress={() => navigation.push('UserDetail', { id: user.id })}
    />
  );
}
