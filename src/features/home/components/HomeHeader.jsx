import { useNavigation } from '@react-navigation/native';
import { getHours } from 'date-fns/getHours';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { joinParts } from '../../../components/joinParts';
import { TabHeader } from '../../../components/layout/TabHeader';
import { useIsNarrowScreen } from '../../../components/layout/useIsNarrowScreen';
import { Text } from '../../../components/Text';
import { NotificationBell } from '../../../entities/notifications/NotificationBell';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { useNow } from '../../../entities/records/useNow';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useFormatters } from '../../../i18n/useFormatters';

function getGreetingKey(now) {
  const hour = getHours(now);
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekday, formatShortDate } = useFormatters();
  const { displayName } = useCurrentUser();
  const organisation = useOrganisation();
  const now = useNow();
  const isNarrowScreen = useIsNarrowScreen();
  const [firstName] = displayName.split(' ');

  return (
    <TabHeader
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
          />
          <NotificationBell />
        </>
      }
    >
      {!isNarrowScreen && <Avatar name={displayName} />}
      <View className="flex-1">
        <Text variant="heading" role="heading" numberOfLines={2}>
          {t(`home.greeting.${getGreetingKey(now)}`, { name: firstName })}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {joinParts([organisation.name, `${formatWeekday(now)} ${formatShortDate(now)}`])}
        </Text>
      </View>
    </TabHeader>
  );
}
