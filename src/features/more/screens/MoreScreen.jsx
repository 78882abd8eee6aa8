import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TabHeader } from '../../../components/layout/TabHeader';
import { RowGroup } from '../../../components/list/RowGroup';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useSync } from '../../../session/SessionContext';
import { MenuRow } from '../components/MenuRow';
import { ProfileCard } from '../components/ProfileCard';
import { MENU_GROUPS } from '../menuGroups';

export function MoreScreen() {
  const { t } = useTranslation();
  const sync = useSync();
  const user = useCurrentUser();
  const isAllowed = item => item.isAllowed?.(user) ?? true;

  return (
    <Screen>
      <TabHeader title={t('navigation.more')} />
      <ScrollContent onRefresh={sync.syncNow}>
        <ProfileCard />
        {MENU_GROUPS.map(items => (
          <RowGroup key={items[0].key}>
            {items.filter(isAllowed).map(item => (
              <MenuRow key={item.key} item={item} />
            ))}
          </RowGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
}
