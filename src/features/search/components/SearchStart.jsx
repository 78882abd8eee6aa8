import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { Text } from '../../../components/Text';
import { SEARCH_KINDS } from '../searchKinds';

export function SearchStart() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <Text variant="small" color="muted">
        {t('search.startHint')}
      </Text>
      <SectionHeader title={t('search.startTitle')} />
      <RowGroup>
        {Object.entries(SEARCH_KINDS).map(([entity, { appearance }]) => (
          <ListRow
            key={entity}
            leading={<IconTile {...appearance} />}
            title={t(`search.kind.${entity}.title`)}
            subtitle={t(`search.kind.${entity}.hint`)}
            hasChevron
            onPress={() => navigation.navigate('SearchKind', { entity, query: '' })}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
