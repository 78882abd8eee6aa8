import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { joinParts } from '../../../components/joinParts';
import { RowFrame } from '../../../components/list/RowFrame';
import { RowGroup } from '../../../components/list/RowGroup';
import { Text } from '../../../components/Text';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { selectSyncBadge } from '../selectSyncBadge';

/** Opens Settings, which explains the sync badge. */
export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const organisation = useOrganisation();
  const { labelKey, tone, icon } = useSelector(selectSyncBadge);

  return (
    <RowGroup>
      <RowFrame onPress={() => navigation.navigate('Settings')}>
        <Avatar name={user.displayName} size="large" />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
          <View className="shrink gap-px">
            <Text variant="bodyStrong">{user.displayName}</Text>
            <Text variant="small" color="muted">
              {joinParts([t(`users.role.${user.role}`), organisation.name])}
            </Text>
          </View>
          <Badge label={t(labelKey)} tone={tone} icon={icon} />
        </View>
      </RowFrame>
    </RowGroup>
  );
}
