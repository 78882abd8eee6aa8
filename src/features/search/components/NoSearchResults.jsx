import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../components/states/EmptyState';

/** The wrapper keeps it at the top, above the keyboard. */
export function NoSearchResults() {
  const { t } = useTranslation();
  return (
    <View>
      <EmptyState
        icon="search"
        tone="info"
        title={t('search.noMatch.title')}
        message={t('search.noMatch.message')}
      />
    </View>
  );
}
