import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { ADMIN_MENU_ITEMS } from '../adminMenu';
import { OrganisationHero } from '../components/OrganisationHero';

export function AdminScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('admin.title')} />
      <ScrollContent>
        <OrganisationHero />
        <RowGroup>
          {ADMIN_MENU_ITEMS.map(({ key, routeName, icon, tone }) => (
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
      </ScrollContent>
    </Screen>
  );
}
