import { hasFinanceAccess } from '@parafa/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { DetailRow } from '../../../components/list/DetailRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { Text } from '../../../components/Text';
import { useUserNames } from '../../../entities/users/useUserNames';
import { getAccountStatus } from '../getAccountStatus';

const STATUS_TONES = { invited: 'warning', active: 'success', deactivated: 'neutral' };

export function UserProfile({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserNames();
  const status = getAccountStatus(user);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={user.displayName} size="extraLarge" />
        <View className="flex-1 items-start gap-1">
          <Text variant="title" role="heading">
            {user.displayName}
          </Text>
          <Badge label={t(`users.status.${status}`)} tone={STATUS_TONES[status]} />
        </View>
      </View>
      <RowGroup>
        <DetailRow label={t('users.field.email')} value={user.email} />
        <DetailRow label={t('users.field.role')} value={t(`users.role.${user.role}`)} />
        {hasFinanceAccess(user) && (
          <DetailRow label={t('finance.title')} value={t('finance.permission.granted')} />
        )}
        <DetailRow
          label={t('users.field.manager')}
          value={user.managerId ? getUserName(user.managerId) : t('users.noManager')}
          onPress={
            user.managerId ? () => navigation.push('UserDetail', { id: user.managerId }) : undefined
          }
        />
      </RowGroup>
    </>
  );
}
