import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { useNow } from '../../../entities/records/useNow';

/** @param {{ item: import('../menuGroups').MenuItem }} props */
export function MenuRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const liveSubtitle = useSelector(state => item.selectSubtitle?.(state, t, now));

  return (
    <ListRow
      leading={<IconTile icon={item.icon} tone={item.tone} />}
      title={t(`more.menu.${item.key}.title`)}
      subtitle={liveSubtitle ?? t(`more.menu.${item.key}.subtitle`)}
      hasChevron
      onPress={() => navigation.navigate(item.routeName)}
    />
  );
}
