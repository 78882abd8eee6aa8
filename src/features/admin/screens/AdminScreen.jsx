import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { OrganisationHero } from '../components/OrganisationHero';
import { MENU_GROUPS } from '../menuGroups';

function MenuGroup({ name, items }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t(`admin.group.${name}`)} />
      <RowGroup>
        {items.map(({ key, routeName, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`admin.menu.${key}.title`)}
            subtitle={t(`admin.menu.${key}.subtitle`)}
            hasChevron
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function AdminScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('admin.title')} />
      <ScrollContent>
        <OrganisationHero />
        {Object.entries(MENU_GROUPS).map(([name, items]) => (
          <MenuGroup key={name} name={name} items={items} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
