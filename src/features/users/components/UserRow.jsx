import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/list/ListRow';
import { describeUser } from '../../../entities/users/describeUser';
import { useFormatters } from '../../../i18n/useFormatters';

export function UserRow({ user }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      subtitle={describeUser(t, formatters, user)}
      hasChevron
      onPress={() => navigation.push('UserDetail', { id: user.id })}
    />
  );
}
