import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';

export function HistoryLink({ entity, id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="time-outline" tone="neutral" />}
        title={t('history.link')}
        subtitle={t('history.linkHint')}
        hasChevron
        onPress={() => navigation.navigate('History', { entity, id })}
      />
    </RowGroup>
  );
}
